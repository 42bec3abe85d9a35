export * from './applyTripChange';
export * from './ends';
export * from './filter';
export * from './history';
export * from './newTrip';
export * from './nextPurpose';
export * from './splitTrip';
