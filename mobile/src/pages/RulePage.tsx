import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RuleForm } from '../components/rules/RuleForm';
import { ruleFromTrip } from '../components/rules/ruleFromTrip';
import { Loading, Page } from '../components/ui';
import { useTrip } from '../hooks/data';
import { useAccount } from '../hooks/useAccount';
import { useFirstValue } from '../hooks/useFirstValue';
import { UnknownRoutePage } from './UnknownRoutePage';

export function RulePage(): ReactElement | null {
  const { t } = useTranslation();
  const { id, tripId, month } = useLocalSearchParams<Partial<Record<'id' | 'tripId' | 'month', string>>>();
  const account = useAccount();
  const { trip, status } = useTrip(tripId, month);
  const rule = useFirstValue(account?.rules.find((candidate) => candidate.id === id));

  if (!account) return null;
  if (!rule && id !== 'new') return <UnknownRoutePage />;
  if (tripId && !trip && status === 'loading') {
    return (
      <Page title={t('rules.add')} back="/rules">
        <Loading />
      </Page>
    );
  }
  if (rule?.damaged) return <RuleForm account={account} draft={{ id: rule.id }} />;
  return <RuleForm account={account} draft={rule ?? (trip ? ruleFromTrip(trip, account) : {})} />;
}
