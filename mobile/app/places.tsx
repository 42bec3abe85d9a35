export { PlacesPage as default } from '../src/pages/PlacesPage';
