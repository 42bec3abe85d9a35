export { RulePage as default } from '../../src/pages/RulePage';
