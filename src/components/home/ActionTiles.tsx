import { useTranslation } from 'react-i18next';
import { tones } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';
import { useIsLargeText } from '../common/useIsLargeText';

const TILES = [
  { route: 'FindRide', icon: 'map-search-outline', tone: 'accent' },
  { route: 'OfferRide', icon: 'steering', tone: 'success' },
  { route: 'BorrowCar', icon: 'car-key', tone: 'info' },
  { route: 'ListCar', icon: 'car-side', tone: 'danger' },
] as const;

export function ActionTiles() {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const flexBasis = useIsLargeText() ? '100%' : '40%';
  return (
    <Row wrap align="stretch">
      {TILES.map(({ route, icon, tone }) => (
        <Card
          key={route}
          label={t(`tiles.${route}.title`)}
          padding="md"
          onPress={() => navigation.navigate(route)}
          style={{ flexBasis, flexGrow: 1, borderColor: tones[tone].border }}
        >
          <IconTile icon={icon} tone={tone} size={44} />
          <Stack gap="xxs">
            <Text variant="subtitle">{t(`tiles.${route}.title`)}</Text>
            <Text variant="caption" tone="secondary">
              {t(`tiles.${route}.description`)}
            </Text>
          </Stack>
        </Card>
      ))}
    </Row>
  );
}
