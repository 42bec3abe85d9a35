import type { ReactElement } from 'react';
import { CountryStep } from '../components/setup/CountryStep';
import { PlacesStep } from '../components/setup/PlacesStep';
import { useOverview } from '../hooks/data';
import { useAccount } from '../hooks/useAccount';

export function SetupPage(): ReactElement | null {
  const overview = useOverview();
  const account = useAccount();
  if (account) return <PlacesStep account={account} />;
  return overview && <CountryStep overview={overview} />;
}
