import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCall, useSync } from '../../hooks/data';
import { errorText } from '../../i18n';
import { showNotice } from '../../services/notices';
import { Banner, Button, ConfirmDialog, useAction } from '../ui';

export function ApplyRules(): ReactElement {
  const { t } = useTranslation();
  const call = useCall();
  const { refresh } = useSync();
  const [count, setCount] = useState(0);

  const preview = useAction(async () => {
    // Unsent purposes go first, or the count would include trips that are already marked.
    await refresh();
    const previewed = await call('previewRules');
    if (previewed.count === 0) showNotice(t('rules.apply.nothing'));
    setCount(previewed.count);
  });

  return (
    <>
      {!!preview.error && <Banner tone="error" text={errorText(preview.error)} />}
      <Button
        kind="secondary"
        icon="flash-outline"
        label={t('rules.apply.title')}
        busy={preview.busy}
        onPress={preview.run}
      />
      <ConfirmDialog
        visible={count > 0}
        title={t('rules.apply.preview', { count })}
        text={t('rules.apply.text')}
        confirmLabel={t('rules.apply.confirm')}
        onConfirm={async () => showNotice(t('rules.apply.done', await call('applyRules')))}
        onClose={() => setCount(0)}
      />
    </>
  );
}
