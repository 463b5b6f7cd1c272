import { useTranslation } from 'react-i18next';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

export function CarRules({ rules }: { rules: string }) {
  const { t } = useTranslation('cars');
  if (rules === '') return null;
  return (
    <Section title={t('rules')}>
      <Card variant="quiet">
        <Text tone="secondary">{rules}</Text>
      </Card>
    </Section>
  );
}
