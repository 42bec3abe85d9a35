export { useCall } from './useCall';
export { useEdits } from './useEdits';
export { type LoadedMonths, useMonths } from './useMonths';
export { useOverview, useProfile } from './useOverview';
export { useSession, useSessionActions } from './useSession';
export { useSync } from './useSync';
export { type TaxYearChoice, useTaxYear } from './useTaxYear';
export { useTotals } from './useTotals';
export { useTrip } from './useTrip';
