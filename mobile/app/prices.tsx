export { PricesPage as default } from '../src/pages/PricesPage';
