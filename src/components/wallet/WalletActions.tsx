import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors, opacities, radii, spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOffline } from '../../hooks/useIsOffline';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const ACTIONS = [
  { route: 'TopUp', labelKey: 'topUp.title', icon: 'plus', tone: 'accent' },
  { route: 'Recharge', labelKey: 'recharge.title', icon: 'lightning-bolt', tone: 'info' },
  { route: 'Withdraw', labelKey: 'withdraw.title', icon: 'arrow-top-right', tone: 'success' },
] as const;

/** At the default text size. It grows with the text, so that the tiles wrap before a label does. */
const MIN_TILE_WIDTH = 84;

export function WalletActions() {
  const { t } = useTranslation('wallet');
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const { fontScale } = useWindowDimensions();
  return (
    <Stack gap="sm">
      <Row wrap align="stretch">
        {ACTIONS.map(({ route, labelKey, icon, tone }) => (
          <Touchable
            key={route}
            label={t(labelKey)}
            disabled={isOffline}
            onPress={() => navigation.navigate(route)}
            style={[
              styles.tile,
              { flexBasis: MIN_TILE_WIDTH * fontScale },
              isOffline && styles.disabled,
            ]}
          >
            <IconTile icon={icon} tone={tone} />
            <Text variant="captionStrong" align="center">
              {t(labelKey)}
            </Text>
          </Touchable>
        ))}
      </Row>
      {isOffline && (
        <Text variant="caption" tone="secondary" align="center">
          {t('offlineReason')}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  disabled: { opacity: opacities.disabled },
});
