import { useEffect, useState } from 'react';

export interface Lookup<T> {
  /** Undefined while it is being looked up, and after a failure. */
  result?: T;
  error?: unknown;
}

/** Runs `look` again whenever it changes, once it has been steady for `delayMs`. A late answer is dropped. */
export function useLookup<T>(look: (() => Promise<T>) | null, delayMs = 0): Lookup<T> {
  const [answer, setAnswer] = useState<Lookup<T> & { look: unknown }>();

  useEffect(() => {
    if (!look) return;
    let wanted = true;
    const timer = setTimeout(() => {
      look().then(
        (result) => wanted && setAnswer({ look, result }),
        (error: unknown) => wanted && setAnswer({ look, error }),
      );
    }, delayMs);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [look, delayMs]);

  return answer?.look === look ? answer : {};
}
