import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Paywall } from '../components/paywall/Paywall';

export function PaywallPage(): ReactElement {
  const router = useRouter();
  return <Paywall back="/settings" onPaid={() => router.dismissTo('/trips')} />;
}
