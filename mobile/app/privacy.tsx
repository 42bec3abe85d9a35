export { YourDataPage as default } from '../src/pages/YourDataPage';
