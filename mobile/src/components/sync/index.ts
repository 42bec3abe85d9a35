export { MonthsNotice } from './MonthsNotice';
export { SyncStatus } from './SyncStatus';
