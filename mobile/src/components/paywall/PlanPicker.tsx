import type { Plan } from '@mileage/core/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanOffer } from '../../services/billing';
import { Badge, ChoiceCard, Column } from '../ui';

interface PlanPickerProps {
  offers: PlanOffer[];
  withTrial: boolean;
  value: Plan;
  onChange: (plan: Plan) => void;
}

export function PlanPicker({ offers, withTrial, value, onChange }: PlanPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm" role="radiogroup" aria-label={t('paywall.plan')}>
      {offers.map(({ plan, price, trialDays }) => (
        <ChoiceCard
          key={plan}
          role="radio"
          title={t(`paywall.plans.${plan}.name`)}
          detail={price ? t(`paywall.plans.${plan}.price`, { price }) : t(`paywall.plans.${plan}.period`)}
          badge={
            withTrial &&
            trialDays > 0 && <Badge tone="success" label={t('paywall.trial', { count: trialDays })} />
          }
          checked={plan === value}
          onPress={() => onChange(plan)}
        />
      ))}
    </Column>
  );
}
