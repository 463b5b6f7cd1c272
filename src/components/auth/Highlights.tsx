import { useTranslation } from 'react-i18next';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { RowIcon } from '../common/RowIcon';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';

const HIGHLIGHTS = [
  { key: 'rides', icon: 'road-variant', tone: 'accent' },
  { key: 'cars', icon: 'car-key', tone: 'info' },
  { key: 'wallet', icon: 'wallet', tone: 'success' },
] as const;

export function Highlights() {
  const { t } = useTranslation('auth');
  return (
    <Card variant="quiet">
      {HIGHLIGHTS.map(({ key, icon, tone }) => (
        <Row key={key}>
          <RowIcon icon={icon} tone={tone} />
          <Stack fill gap="none">
            <Text variant="bodyStrong">{t(`highlights.${key}.title`)}</Text>
            <Text variant="caption" tone="secondary">
              {t(`highlights.${key}.text`)}
            </Text>
          </Stack>
        </Row>
      ))}
    </Card>
  );
}
