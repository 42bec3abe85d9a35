import { millisecondsInHour as HOUR } from 'date-fns/constants';
import type { ChargeSample } from './sample';

/** The counter's wobble, or a test charge at the plug-in that was not seen. */
const DOUBTFUL_WH = 250;

/**
 * When a charge began that was off at `idleAt` and has added `addedWh` since. It errs late, never early: most
 * scheduled charges start on the very minute that the off-peak price does.
 */
export function likelyChargeStart(
  { at, chargerKw, fastCharger }: ChargeSample,
  addedWh: number,
  idleAt: number,
): number {
  // A fast charger's power falls as it goes, so it says little about the minutes before.
  if (!chargerKw || fastCharger || addedWh <= DOUBTFUL_WH) return at;
  const mostWatts = (chargerKw + 1) * 1000;
  const startAt = at - Math.round(((addedWh - DOUBTFUL_WH) / mostWatts) * HOUR);
  // Otherwise some of the energy came from another charge, or at another power.
  return startAt >= idleAt ? startAt : at;
}
