export { SignInLinkPage as default } from '../../src/pages/SignInLinkPage';
