export * from './date';
export * from './fields';
