export { startOfTariffDay } from './dayPrices';
export * from './periods';
export * from './tariffCode';
export * from './unitRates';
