import { useState } from 'react';

/** Keeps the record that a form opened with, so that deleting it does not flash "not found" on the way out. */
export function useFirstValue<T>(value: T | undefined): T | undefined {
  const [first, setFirst] = useState(value);
  if (first === undefined && value !== undefined) setFirst(value);
  return first ?? value;
}
