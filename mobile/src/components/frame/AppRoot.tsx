import type { ReactElement } from 'react';
import { DeletionProvider } from '../../contexts/DeletionContext';
import { StoreProvider } from '../../store/StoreProvider';
import { Frame } from './Frame';
import { Look } from './Look';
import { RootStack } from './RootStack';
import { SampleBanner } from './SampleBanner';

export function AppRoot(): ReactElement {
  return (
    <Look>
      <StoreProvider>
        <Frame>
          <SampleBanner />
          <DeletionProvider>
            <RootStack />
          </DeletionProvider>
        </Frame>
      </StoreProvider>
    </Look>
  );
}
