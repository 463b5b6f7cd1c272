import { StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Row';
import { RowIcon } from '../common/RowIcon';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';

interface HighlightCardProps {
  icon: IconName;
  overline: string;
  title: string;
  detail: string;
  onPress: () => void;
}

export function HighlightCard({ icon, overline, title, detail, onPress }: HighlightCardProps) {
  return (
    <Card variant="emphasis" padding="md" onPress={onPress} style={styles.card}>
      <Row>
        <RowIcon icon={icon} size={44} />
        <Stack fill gap="xxs">
          <Text variant="overline" tone="accent">
            {overline}
          </Text>
          <Text variant="subtitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {detail}
          </Text>
        </Stack>
        <Icon name="chevron-right" tone="accent" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: colors.accent },
});
