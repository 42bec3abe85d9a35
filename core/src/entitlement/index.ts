export * from './localReceipt';
export * from './standing';
