export { CountryPage as default } from '../src/pages/CountryPage';
