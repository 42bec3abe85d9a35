import { useState } from 'react';

interface RunningAction<Args extends unknown[]> {
  /** Never rejects: a failure lands in `error`. */
  run: (...args: Args) => Promise<void>;
  busy: boolean;
  error: unknown;
}

export function useAction<Args extends unknown[]>(action: (...args: Args) => unknown): RunningAction<Args> {
  const [state, setState] = useState<{ busy: boolean; error?: unknown }>({ busy: false });
  async function run(...args: Args): Promise<void> {
    setState({ busy: true });
    try {
      await action(...args);
      setState({ busy: false });
    } catch (error) {
      setState({ busy: false, error });
    }
  }
  return { run, busy: state.busy, error: state.error };
}
