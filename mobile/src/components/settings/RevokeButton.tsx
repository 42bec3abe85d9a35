import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useService } from '../../hooks/useService';
import { openOutside } from '../../services/browserFlow';
import { showError } from '../../services/notices';
import { Button, ErrorState } from '../ui';

/** Tesla offers no call that revokes consent, so the user does it on Tesla's page. */
export function RevokeButton(): ReactElement {
  const { t } = useTranslation();
  const { value: service, error, retry } = useService();
  if (error) return <ErrorState error={error} onRetry={retry} />;
  return (
    <Button
      kind="secondary"
      icon="open-outline"
      label={t('settings.revoke.open')}
      busy={service === undefined}
      disabled={!service}
      onPress={() => service && openOutside(service.revokeAccessUrl).catch(showError)}
    />
  );
}
