import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import { Banner } from '../ui';
import { ConnectionStrip } from './ConnectionStrip';
import { RefusedEdits } from './RefusedEdits';

/** What lasts until the driver acts: a full device, and refused edits. */
export function SyncFaults(): ReactElement {
  const { t } = useTranslation();
  const cacheFailed = useAppSelector(({ log }) => log.cacheFailed);
  return (
    <>
      {cacheFailed && <Banner tone="warning" text={t('sync.cacheFailed')} />}
      <RefusedEdits />
    </>
  );
}

/** What the driver must know about syncing. Renders nothing when all is well. */
export function SyncStatus(): ReactElement {
  return (
    <>
      <ConnectionStrip />
      <SyncFaults />
    </>
  );
}
