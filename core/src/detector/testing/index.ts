export * from './logbook';
export * from './observations';
