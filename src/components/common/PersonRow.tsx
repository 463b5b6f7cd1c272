import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Avatar } from './Avatar';
import { Column } from './Column';
import { Icon } from './Icon';
import { RatingLabel } from './RatingLabel';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PersonRowProps {
  person: {
    display_name: string;
    photo_url: string | null;
    rating_avg: number | null;
    rating_count: number;
    phone_verified: boolean;
  };
  subtitle?: string;
  onPress?: () => void;
  /** Rendered outside the pressable area, so it may contain controls. */
  right?: ReactNode;
  compact?: boolean;
}

export function PersonRow({ person, subtitle, onPress, right, compact = false }: PersonRowProps) {
  const { t } = useTranslation('common');
  const content = (
    <>
      <Avatar name={person.display_name} photoUrl={person.photo_url} size={compact ? 36 : 48} />
      <Stack fill gap="none">
        <Row gap="xs">
          <Text variant="bodyStrong" numberOfLines={compact ? 1 : 2}>
            {person.display_name || t('deletedAccount')}
          </Text>
          {person.phone_verified && (
            <View accessible role="img" aria-label={t('phoneVerified')}>
              <Icon name="check-decagram" tone="success" size={16} />
            </View>
          )}
        </Row>
        <Row wrap gap="none" style={styles.details}>
          <RatingLabel average={person.rating_avg} count={person.rating_count} />
          {subtitle ? (
            <Text variant="caption" tone="secondary">
              {`· ${subtitle}`}
            </Text>
          ) : null}
        </Row>
      </Stack>
    </>
  );

  return (
    <Row wrap gap="sm" justify="flex-end">
      <Column minWidth={110}>
        {onPress ? (
          <Touchable onPress={() => onPress()} style={styles.person}>
            {content}
            {!right && <Icon name="chevron-right" tone="muted" />}
          </Touchable>
        ) : (
          <View style={styles.person}>{content}</View>
        )}
      </Column>
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { columnGap: spacing.xs },
});
