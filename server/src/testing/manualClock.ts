export function manualClock(start: string | number = '2026-03-09T06:00:00Z') {
  let time = new Date(start).getTime();
  return {
    now: () => time,
    set: (to: string | number) => void (time = new Date(to).getTime()),
    advance: (ms: number) => void (time += ms),
  };
}
export type ManualClock = ReturnType<typeof manualClock>;
