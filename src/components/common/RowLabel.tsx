import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing, type Tone } from '../../constants/theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

export interface RowLabelProps {
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
}

// Above this font scale the text needs the icon's width.
const MAX_FONT_SCALE_WITH_ICON = 1.4;

/** The icon, label and description that begin a menu, switch, checkbox or stepper row. */
export function RowLabel({
  label,
  description,
  icon,
  tone,
  value,
}: RowLabelProps & { value?: string }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row fill>
      {icon && fontScale <= MAX_FONT_SCALE_WITH_ICON && (
        <IconTile icon={icon} tone={tone} size={36} />
      )}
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
