export { REPLIES, rateLimited } from './replies';
export { type TeslaEnv, type TeslaOptions, type TeslaSimulator, startTeslaSimulator } from './simulator';
export type { Account, Region } from './state';
export type { CallKind, Counts, Fault, SeenRequest } from './traffic';
export { DamagedStateFile } from './grantFile';
