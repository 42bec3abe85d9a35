import type { ReactElement } from 'react';
import { StoreProvider } from '../../store/StoreProvider';
import { Frame } from './Frame';
import { Look } from './Look';
import { RootStack } from './RootStack';
import { SampleBanner } from './SampleBanner';

export function RootLayout(): ReactElement {
  return (
    <Look>
      <StoreProvider>
        <Frame>
          <SampleBanner />
          <RootStack />
        </Frame>
      </StoreProvider>
    </Look>
  );
}
