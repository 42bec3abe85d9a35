export { UnknownRoutePage as default } from '../src/pages/UnknownRoutePage';
