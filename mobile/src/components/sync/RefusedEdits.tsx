import { type PendingChange, Refusal, tripPatchSchema } from '@mileage/core/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useValueWords } from '../../hooks/trips/useValueWords';
import { errorText } from '../../i18n';
import { dismissRefusals } from '../../store/edits';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Banner } from '../ui';

const TRIP_FIELDS = tripPatchSchema.keyof().options;

/** Says why edits were refused, and quotes them, since this is the last place that holds what was typed. */
export function RefusedEdits(): ReactElement | null {
  const { t } = useTranslation();
  const inWords = useValueWords();
  const dispatch = useAppDispatch();
  const refused = useAppSelector(({ queue }) => queue.refused);
  if (refused.length === 0) return null;

  function quote(change: PendingChange): string[] {
    if (change.entity === 'charge') return [t('sync.chargePrice')];
    return TRIP_FIELDS.flatMap((field) => {
      const value = change.patch[field];
      return value === undefined ? [] : `${t(`trip.history.field.${field}`)}: ${inWords(field, value)}`;
    });
  }
  const lines = new Set([
    ...refused.map(({ code }) => errorText(new Refusal(code))),
    ...refused.flatMap(({ change }) => quote(change)).map((edit) => `• ${edit}`),
  ]);
  return (
    <Banner
      tone="error"
      title={t('sync.refused', { count: refused.length })}
      text={[...lines].join('\n')}
      action={{ label: t('sync.dismiss'), onPress: () => dispatch(dismissRefusals()) }}
    />
  );
}
