export { ProfilePage as default } from '../src/pages/ProfilePage';
