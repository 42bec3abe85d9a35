export { RatesPage as default } from '../src/pages/RatesPage';
