import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../constants/theme';
import type { IconName } from './Icon';
import { Row } from './Row';
import { RowIcon } from './RowIcon';
import { Stack } from './Stack';
import { Text } from './Text';

export interface RowLabelProps {
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
}

/** The icon, label and description that begin a menu, switch, checkbox or stepper row. */
export function RowLabel({
  label,
  description,
  icon,
  tone,
  value,
}: RowLabelProps & { value?: string }) {
  return (
    <Row fill>
      {icon && <RowIcon icon={icon} tone={tone} size={36} />}
      <Stack fill gap="none">
        <Row wrap gap="none" justify="space-between" style={styles.labelRow}>
          <Text variant="bodyStrong" tone={tone === 'danger' ? 'danger' : 'primary'}>
            {label}
          </Text>
          {value ? (
            <Text variant="caption" tone="secondary">
              {value}
            </Text>
          ) : null}
        </Row>
        {description ? (
          <Text variant="caption" tone="secondary">
            {description}
          </Text>
        ) : null}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  labelRow: { columnGap: spacing.md },
});
