import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCall } from '../../hooks/data';
import { showError } from '../../services/notices';
import { shareFile } from '../../services/share';
import { Card, Dialog, Row, Section, Text, useAction } from '../ui';
import { DeleteDialog } from './DeleteDialog';
import { RevokeButton } from './RevokeButton';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const call = useCall();
  const [dialog, setDialog] = useState<'revoke' | 'delete'>();
  const close = (): void => setDialog(undefined);

  const download = useAction(() =>
    call('downloadAccount')
      .then((data) =>
        shareFile({
          name: 'tesla-mileage-log.json',
          mimeType: 'application/json',
          text: JSON.stringify(data, null, 2),
        }),
      )
      .catch(showError),
  );

  return (
    <Section title={t('settings.data.title')}>
      <Card flush>
        <Row
          icon="shield-checkmark-outline"
          title={t('privacy.title')}
          onPress={() => router.push('/privacy')}
        />
        <Row
          icon="download-outline"
          title={t('settings.data.download')}
          detail={t(download.busy ? 'common.loading' : 'settings.data.downloadDetail')}
          onPress={() => download.busy || download.run()}
        />
        <Row icon="key-outline" title={t('settings.revoke.label')} onPress={() => setDialog('revoke')} />
        <Row
          icon="trash-outline"
          tone="error"
          title={t('settings.deletion.label')}
          onPress={() => setDialog('delete')}
        />
      </Card>
      <Dialog visible={dialog === 'revoke'} title={t('settings.revoke.label')} onClose={close}>
        <Text tone="muted">{t('settings.revoke.text')}</Text>
        <RevokeButton />
      </Dialog>
      {dialog === 'delete' && <DeleteDialog onClose={close} />}
    </Section>
  );
}
