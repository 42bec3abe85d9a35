export { RulesPage as default } from '../src/pages/RulesPage';
