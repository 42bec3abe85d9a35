export type * from './observation';
export type * from './records';
