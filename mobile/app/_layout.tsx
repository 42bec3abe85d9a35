export { RootLayout as default } from '../src/components/frame/RootLayout';
export { ErrorPage as ErrorBoundary } from '../src/pages/ErrorPage';
