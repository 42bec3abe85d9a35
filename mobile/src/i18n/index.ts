export * from './errorText';
export { i18n } from './i18n';
export * from './useFormat';
