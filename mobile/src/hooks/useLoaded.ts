import { useEffect, useState } from 'react';

export interface Loaded<Value> {
  value?: Value;
  error?: unknown;
  retry: () => void;
}

/** Runs `load` on mounting, when it changes and on a retry. `load` must be stable. */
export function useLoaded<Value>(load: () => Promise<Value>): Loaded<Value> {
  const [outcome, setOutcome] = useState<Omit<Loaded<Value>, 'retry'>>({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let current = true;
    load().then(
      (value) => current && setOutcome({ value }),
      (error: unknown) => current && setOutcome({ error }),
    );
    return () => void (current = false);
  }, [load, attempt]);

  function retry(): void {
    setOutcome({});
    setAttempt(attempt + 1);
  }
  return { ...outcome, retry };
}
