export { PaywallPage as default } from '../src/pages/PaywallPage';
