import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { EmergencyCallCard } from '../../components/safety/EmergencyCallCard';
import { useSession } from '../../hooks/useSession';

const TIPS = [
  { key: 'choose', icon: 'account-search-outline', tone: 'info' },
  { key: 'share', icon: 'account-heart-outline', tone: 'accent' },
  { key: 'check', icon: 'car-search-outline', tone: 'success' },
  { key: 'women', icon: 'gender-female', tone: 'women' },
  { key: 'road', icon: 'seatbelt', tone: 'warning' },
  { key: 'money', icon: 'wallet-outline', tone: 'accent' },
  { key: 'cars', icon: 'car-key', tone: 'info' },
] as const;

export function SafetyTipsScreen() {
  const { t } = useTranslation('legal');
  const country = useSession().user.data?.country;
  return (
    <Screen title={t('tips.title')} gap="md">
      <Text variant="section">{t('tips.intro')}</Text>
      {TIPS.map(({ key, icon, tone }) => (
        <Card key={key} variant="quiet" gap="sm">
          <Row>
            <IconTile icon={icon} tone={tone} size={36} />
            <Text role="heading" aria-level={2} variant="subtitle">
              {t(`tips.sections.${key}.title`)}
            </Text>
          </Row>
          <Text tone="secondary">{t(`tips.sections.${key}.body`)}</Text>
        </Card>
      ))}
      {country && <EmergencyCallCard country={country} />}
    </Screen>
  );
}
