export { WelcomePage as default } from '../src/pages/WelcomePage';
