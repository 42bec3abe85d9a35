import { isInRange } from '../calendar';
import type { Reconciliation, Vehicle, VehicleNotice } from '../schemas';
import { reconcile } from '../totals';
import { type Report, type Selection, chosenCars } from './report';

/** A car that is read all the same, or will be as soon as it moves. */
const HARMLESS: (VehicleNotice | null)[] = [null, 'location_missing', 'waiting_for_wake'];

const isBeingRead = ({ linkState, pollState, notice }: Vehicle): boolean =>
  linkState === 'linked' && pollState !== 'error' && HARMLESS.includes(notice);

/** Says of each car whose log begins or breaks off within the period when it does. */
export function coverageNotes(report: Selection & Pick<Report, 'format' | 'words' | 'carName'>): string[] {
  const { request, records, words, format, carName } = report;
  return chosenCars(report).flatMap((car) => {
    const first = records.readings.find(({ vehicleId, kind }) => vehicleId === car.id && kind === 'first');
    const begins = first && first.logDate !== request.range.from && isInRange(first.logDate, request.range);
    const { lastReadingAt } = car;
    const breaksOff = lastReadingAt && !isBeingRead(car) && lastReadingAt.slice(0, 10) <= request.range.to;
    return [
      begins && `${words.coverage.begins}: ${format.date(first.logDate)}`,
      breaksOff && `${words.coverage.breaksOff}: ${format.deviceDateTime(lastReadingAt)}`,
    ].flatMap((note) => (note ? [`${carName(car)} · ${note}`] : []));
  });
}

/** Of the chosen cars that had been read by the end of the period. */
export function reconciledCars(selection: Selection): { car: Vehicle; sums: Reconciliation }[] {
  const { request, records, account } = selection;
  return chosenCars(selection).flatMap((car) => {
    const sums = reconcile({ ...records, range: request.range, today: account.today, vehicle: car });
    return sums ? [{ car, sums }] : [];
  });
}
