import type { Entitlement } from '@mileage/core/schemas';
import { useRouter } from 'expo-router';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { isPaidUp } from '../../services/billing';
import { Row } from '../ui';

export function SubscriptionRow({ entitlement }: { entitlement: Entitlement }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormat();
  const { state, plan, expiresAt } = entitlement;
  const paidUp = isPaidUp(entitlement);
  const date = expiresAt ? format.date(lightFormat(expiresAt, 'yyyy-MM-dd')) : '';
  return (
    <Row
      icon="card-outline"
      title={t('paywall.title')}
      detail={t(`paywall.states.${paidUp && !expiresAt ? 'free' : state}`, { date })}
      value={paidUp && plan ? t(`paywall.plans.${plan}.name`) : undefined}
      onPress={paidUp ? undefined : () => router.push('/paywall')}
    />
  );
}
