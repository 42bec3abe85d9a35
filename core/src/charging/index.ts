export * from './chargeTotals';
export * from './priceCharge';
export * from './sessions';
