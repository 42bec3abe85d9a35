import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import licences from '../../assets/licences.json';
import { DataCredits } from '../components/privacy/DataCredits';
import { Card, Dialog, Page, Row, Section, Text } from '../components/ui';

export function LicencesPage(): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState<(typeof licences.packages)[number]>();
  return (
    <Page title={t('privacy.licences.title')} back="/">
      <DataCredits />
      <Section title={t('privacy.licences.software')}>
        <Card flush>
          {licences.packages.map((entry) => (
            <Row key={entry.name} title={entry.name} value={entry.licence} onPress={() => setOpen(entry)} />
          ))}
        </Card>
      </Section>
      {open && (
        <Dialog visible title={open.name} onClose={() => setOpen(undefined)}>
          <Text selectable variant="bodySmall">
            {licences.texts[open.text]}
          </Text>
        </Dialog>
      )}
    </Page>
  );
}
