export * from './rates';
export * from './reconcile';
export * from './totalsOf';
