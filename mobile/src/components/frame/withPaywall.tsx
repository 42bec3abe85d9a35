import type { ComponentType } from 'react';
import { useOverview } from '../../hooks/data';
import { PaywallPage } from '../../pages/PaywallPage';

/** Shows the paywall in the page's place while the log is locked, so the tab bar and Settings stay in reach. */
export function withPaywall(Locked: ComponentType): ComponentType {
  return function PaywalledPage() {
    return useOverview()?.entitlement.locked ? <PaywallPage /> : <Locked />;
  };
}
