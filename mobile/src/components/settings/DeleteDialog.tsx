import { type ReactElement, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletionContext } from '../../contexts/DeletionContext';
import { useSession, useSessionActions } from '../../hooks/data';
import { SampleIsReadOnly } from '../../services/apiFailure';
import { ConfirmDialog, Input } from '../ui';

export function DeleteDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { status } = useSession();
  const { deleteAccount } = useSessionActions();
  const [, setDeleted] = use(DeletionContext);
  const [typed, setTyped] = useState('');
  const word = t('settings.deletion.word');

  async function deleteEverything(): Promise<void> {
    if (status === 'sample') throw new SampleIsReadOnly();
    await deleteAccount();
    setDeleted(true);
  }

  return (
    <ConfirmDialog
      visible
      danger
      title={t('settings.deletion.label')}
      text={t('settings.deletion.text')}
      confirmLabel={t('settings.deletion.confirm')}
      disabled={typed.trim().toUpperCase() !== word}
      onConfirm={deleteEverything}
      onClose={onClose}
    >
      <Input
        kind="code"
        label={t('settings.deletion.prompt', { word })}
        value={typed}
        onChangeText={setTyped}
      />
    </ConfirmDialog>
  );
}
