import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { CrashPage } from '../../pages/CrashPage';
import { Frame } from './Frame';
import { Look } from './Look';

/** Takes the place of the whole app, so it brings its own look. */
export function CrashedRoot(props: ErrorBoundaryProps): ReactElement {
  return (
    <Look>
      <Frame>
        <CrashPage {...props} />
      </Frame>
    </Look>
  );
}
