export * from './createFormat';
export type { DateFormat } from './dates';
export type { NumberFormat } from './numbers';
export { remember } from './remember';
