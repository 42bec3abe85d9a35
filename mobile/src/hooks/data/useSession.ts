import { useMemo } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { deleteAccount, enterSample, signIn, signOut } from '../../store/session';
import type { Session } from '../../store/sessionSlice';

interface SessionActions {
  signIn(token: string): Promise<void>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  enterSample(): Promise<void>;
}

export const useSession = (): Session => useAppSelector(({ session }) => session);

export function useSessionActions(): SessionActions {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      signIn: (token) => dispatch(signIn(token)),
      signOut: () => dispatch(signOut()),
      deleteAccount: () => dispatch(deleteAccount()),
      enterSample: () => dispatch(enterSample()),
    }),
    [dispatch],
  );
}
