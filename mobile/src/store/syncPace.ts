import type { AppState } from './store';

const SHORT_MS = 5_000;
const MEDIUM_MS = 15_000;
const LONG_MS = 60_000;

/** How long an open app waits between syncs. */
export function selectSyncInterval({ log, queue }: AppState): number {
  const linked = log.overview?.vehicles.filter(({ linkState }) => linkState === 'linked') ?? [];
  if (log.overview?.entitlement.locked) return LONG_MS;
  if (log.failure) return MEDIUM_MS;
  const months = Object.values(log.months);
  const awaitsFirstTrip = linked.some(
    ({ id }) => !months.some(({ trips }) => trips.some(({ vehicleId }) => vehicleId === id)),
  );
  if (awaitsFirstTrip || queue.changes.length > 0) return SHORT_MS;
  return linked.some(({ pollState }) => pollState === 'driving') ? MEDIUM_MS : LONG_MS;
}
