import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIGN_IN_LINK_ROUTE } from '../../hooks/useSignIn';
import { APP_KIND, appLink, openOutside } from '../../services/browserFlow';
import { Banner, Button, Card, Intro, Text } from '../ui';

export function CodeToType({ link }: { link: { code: string; challenge: string } }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Intro headline={t('signIn.elsewhere.headline')} text={t('signIn.elsewhere.text')} />
      <Card>
        <Text selectable figures variant="displaySmall" style={styles.code}>
          {link.code}
        </Text>
      </Card>
      <Banner
        tone="warning"
        title={t('signIn.elsewhere.warningTitle')}
        text={t('signIn.elsewhere.warning')}
      />
      {APP_KIND === 'web' && (
        <Button
          icon="phone-portrait-outline"
          label={t('signIn.elsewhere.openApp')}
          onPress={() => openOutside(appLink(SIGN_IN_LINK_ROUTE, link))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ code: { textAlign: 'center', letterSpacing: 2 } });
