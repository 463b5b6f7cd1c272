import { getTown } from '@ayari/domain/towns/towns';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../constants/theme';
import { IconButton } from '../../common/IconButton';
import { Row } from '../../common/Row';
import { Text } from '../../common/Text';

interface StopRowProps {
  townId: string;
  /** The stop's index in the route. */
  index: number;
  onMoveUp: () => void;
  onRemove: () => void;
}

const DISC_SIZE = 20;

export function StopRow({ townId, index, onMoveUp, onRemove }: StopRowProps) {
  const { t } = useTranslation('offer');
  const town = getTown(townId).name;
  return (
    <Row gap="none">
      <Row fill>
        <View style={styles.disc}>
          <Text variant="captionStrong" tone="onAccent" allowFontScaling={false}>
            {index}
          </Text>
        </View>
        <Text variant="bodyStrong">{town}</Text>
      </Row>
      {index > 1 && (
        <IconButton
          icon="arrow-up"
          variant="plain"
          tone="secondary"
          label={t('route.moveUp', { town })}
          onPress={onMoveUp}
        />
      )}
      <IconButton
        icon="close"
        variant="plain"
        tone="secondary"
        label={t('route.remove', { town })}
        onPress={onRemove}
      />
    </Row>
  );
}

/** The line between the markers of two rows. */
export function StopConnector() {
  return <View style={styles.connector} />;
}

const styles = StyleSheet.create({
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  connector: {
    width: 2,
    height: spacing.xl,
    marginVertical: -spacing.sm,
    marginLeft: DISC_SIZE / 2 - 1,
    backgroundColor: colors.border,
  },
});
