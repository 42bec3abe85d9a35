import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Frame } from '../components/frame/Frame';
import { Logo } from '../components/frame/Logo';
import { Look } from '../components/frame/Look';
import { EmptyState, Page } from '../components/ui';

/** Takes the place of the root layout, so it brings its own look. */
export function ErrorPage({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Look>
      <Frame>
        <Page title={t('common.appName')} leading={<Logo />}>
          <EmptyState
            icon="alert-circle-outline"
            tone="error"
            title={t('errors.crash.title')}
            text={t('errors.crash.text')}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        </Page>
      </Frame>
    </Look>
  );
}
