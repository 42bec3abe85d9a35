import type { Href } from 'expo-router';
import type { ComponentType } from 'react';
import { useOverview } from '../../hooks/data';
import { Paywall } from '../paywall/Paywall';

/** Shows the paywall in the page's place while the log is locked, so the tab bar and Settings stay in reach. */
export function withPaywall(Locked: ComponentType, back?: Href): ComponentType {
  return function PaywalledPage() {
    return useOverview()?.entitlement.locked ? <Paywall back={back} /> : <Locked />;
  };
}
