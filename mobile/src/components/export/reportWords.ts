import type { ReportWords } from '@mileage/core/reports';
import type { TFunction } from 'i18next';

/** The dictionary's words for a report, with those that it shares with the screens. */
export function reportWords(t: TFunction): ReportWords {
  const words = t('export.report', { returnObjects: true });
  return {
    ...words,
    purposes: t('common.purposes', { returnObjects: true }),
    marks: { ...words.marks, unknownAddress: t('common.unknownAddress') },
    notes: { ...words.notes, notTaxAdvice: t('common.notTaxAdvice') },
  };
}
