import { type HistoryEntry, UNKNOWN_ADDRESS, purposeSchema } from '@mileage/core/schemas';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';

/** Puts the stored value of a trip's field into words. */
export function useValueWords(): (field: HistoryEntry['field'], value: string | null) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (field, value) => {
    if (!value) return t('trip.history.empty');
    if (field === 'purpose') return t(`common.purposes.${purposeSchema.parse(value)}`);
    if (field === 'split' || field === 'voided')
      return value.split('-').map(Number).map(format.odometer).join(' – ');
    return field.endsWith('Address') && value === UNKNOWN_ADDRESS ? t('common.unknownAddress') : value;
  };
}
