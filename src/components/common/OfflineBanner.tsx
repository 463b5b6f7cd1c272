import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ayari/domain/time/durations';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing, tones } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function OfflineBanner({ syncedAtMs }: { syncedAtMs: number | null }) {
  const { t } = useTranslation('common');
  const nowMs = useNow();
  useAnnouncement(t('offline.title'));

  function formatAge(ageMs: number): string {
    if (ageMs < MINUTE_MS) return t('offline.updatedNow');
    if (ageMs < HOUR_MS)
      return t('offline.updatedMinutes', { count: Math.floor(ageMs / MINUTE_MS) });
    if (ageMs < DAY_MS) return t('offline.updatedHours', { count: Math.floor(ageMs / HOUR_MS) });
    return t('offline.updatedDays', { count: Math.floor(ageMs / DAY_MS) });
  }

  return (
    <Row role="status" wrap gap="none" justify="space-between" style={styles.banner}>
      <Row gap="sm">
        <Icon name="cloud-off-outline" tone="warning" size={16} />
        <Text variant="captionStrong" tone="warning" maxFontSizeMultiplier={1.5}>
          {t('offline.title')}
        </Text>
      </Row>
      {syncedAtMs !== null && (
        <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.5}>
          {formatAge(nowMs - syncedAtMs)}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: tones.warning.tint,
  },
});
