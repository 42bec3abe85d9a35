import { useOverview, useSession } from './data';

/** How far in the user is, which decides the routes that are open. */
export type Stage = 'loading' | 'visitor' | 'expired' | 'setup' | 'ready';

export function useStage(): Stage {
  const { status, expired } = useSession();
  const overview = useOverview();
  if (status === 'signedOut') return expired ? 'expired' : 'visitor';
  if (status === 'starting' || !overview) return 'loading';
  return overview.profile ? 'ready' : 'setup';
}
