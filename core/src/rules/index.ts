export * from './classify';
export * from './matching';
