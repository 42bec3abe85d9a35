export { AppRoot as default } from '../src/components/frame/AppRoot';
export { CrashedRoot as ErrorBoundary } from '../src/components/frame/CrashedRoot';
