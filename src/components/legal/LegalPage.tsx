import { useTranslation } from 'react-i18next';
import { usePageSections } from '../../hooks/legal/usePageSections';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { SupportContact } from './SupportContact';

export function LegalPage({ page }: { page: 'terms' | 'privacy' }) {
  const { t } = useTranslation('legal');
  const sections = usePageSections(page);
  return (
    <Screen title={t(`${page}.title`)} gap="xl">
      <Text>{t(`${page}.intro`)}</Text>
      {sections.map(({ title, body }) => (
        <Section key={title} title={title}>
          <Text selectable tone="secondary">
            {body}
          </Text>
        </Section>
      ))}
      <SupportContact />
    </Screen>
  );
}
