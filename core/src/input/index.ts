export * from './date';
export * from './decimal';
export * from './fields';
export type { Parsed } from './parsed';
export * from './time';
