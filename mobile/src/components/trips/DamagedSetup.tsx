import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverview } from '../../hooks/data';
import { Banner } from '../ui';

/** Says why the rules have stopped classifying. */
export function DamagedSetup(): ReactElement | null {
  const { t } = useTranslation();
  const overview = useOverview();
  const list = (['places', 'rules'] as const).find((name) => overview?.[name].some(({ damaged }) => damaged));
  if (!list) return null;
  const action = { label: t('trips.mend'), onPress: () => router.push(`/${list}`) };
  return <Banner tone="warning" text={t('trips.damagedSetup')} action={action} />;
}
