import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from './Button';
import { ConfirmDialog } from './Dialog';

interface DeleteButtonProps {
  label: string;
  /** What deleting does, shown in the question. */
  text: string;
  /** Only the icon, for the end of a row. */
  compact?: boolean;
  onDelete: () => unknown;
}

export function DeleteButton({ label, text, compact, onDelete }: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const button = { label, icon: 'trash-outline', onPress: () => setAsking(true) } as const;
  return (
    <>
      {compact ? <IconButton tone="muted" {...button} /> : <Button kind="danger" {...button} />}
      <ConfirmDialog
        visible={asking}
        title={label}
        text={text}
        confirmLabel={t('common.delete')}
        danger
        onConfirm={onDelete}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
