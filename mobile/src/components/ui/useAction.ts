import { useState } from 'react';

interface RunningAction<Args extends unknown[]> {
  /** Never rejects: a failure lands in `error`. */
  run: (...args: Args) => Promise<void>;
  busy: boolean;
  error: unknown;
}

export function useAction<Args extends unknown[]>(action: (...args: Args) => unknown): RunningAction<Args> {
  const [running, setRunning] = useState(0);
  const [error, setError] = useState<unknown>();
  async function run(...args: Args): Promise<void> {
    setError(undefined);
    setRunning((count) => count + 1);
    try {
      await action(...args);
    } catch (failure) {
      setError(failure);
    } finally {
      setRunning((count) => count - 1);
    }
  }
  return { run, busy: running > 0, error };
}
