import type { Rule } from '@mileage/core/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ruleName } from '../rules/ruleWords';
import { Banner } from '../ui';
import { DeleteButton } from '../ui/DeleteButton';

interface DeletePlaceProps {
  usedBy: Rule[];
  onDelete: () => Promise<void>;
}

export function DeletePlace({ usedBy, onDelete }: DeletePlaceProps): ReactElement {
  const { t } = useTranslation();
  if (usedBy.length === 0)
    return <DeleteButton label={t('places.delete')} text={t('places.deleteText')} onDelete={onDelete} />;
  const rules = usedBy.map(ruleName).join(', ');
  return <Banner text={t('places.inUse', { count: usedBy.length, rules })} />;
}
