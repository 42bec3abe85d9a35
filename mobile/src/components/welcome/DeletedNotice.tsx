import { type ReactElement, use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletionContext } from '../../contexts/DeletionContext';
import { RevokeButton } from '../settings/RevokeButton';
import { Banner, Column } from '../ui';

export function DeletedNotice(): ReactElement | null {
  const { t } = useTranslation();
  const [deleted, setDeleted] = use(DeletionContext);
  useEffect(() => () => setDeleted(false), [setDeleted]);
  if (!deleted) return null;
  return (
    <Column gap="sm">
      <Banner tone="success" title={t('settings.deletion.done')} text={t('settings.deletion.doneText')} />
      <RevokeButton />
    </Column>
  );
}
