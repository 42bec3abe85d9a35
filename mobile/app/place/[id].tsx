export { PlacePage as default } from '../../src/pages/PlacePage';
