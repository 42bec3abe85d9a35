import type { ReactElement } from 'react';
import { CountryForm } from '../components/setup/CountryForm';
import { useAccount } from '../hooks/useAccount';

export function CountryPage(): ReactElement | null {
  const account = useAccount();
  return account && <CountryForm account={account} />;
}
