export { LinkCarPage as default } from '../src/pages/LinkCarPage';
