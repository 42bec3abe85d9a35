export { CarPage as default } from '../../src/pages/CarPage';
