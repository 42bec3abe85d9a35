import { type ReactElement, type ReactNode, createContext, useState } from 'react';

/** Whether an account was just deleted. It outlives the session, so that Welcome can say what is left to do. */
export const DeletionContext = createContext<[deleted: boolean, setDeleted: (deleted: boolean) => void]>([
  false,
  () => undefined,
]);

export function DeletionProvider({ children }: { children: ReactNode }): ReactElement {
  return <DeletionContext value={useState(false)}>{children}</DeletionContext>;
}
