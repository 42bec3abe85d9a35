export { ConnectionStrip } from './ConnectionStrip';
export { MonthsNotice } from './MonthsNotice';
export { SyncFaults, SyncStatus } from './SyncStatus';
