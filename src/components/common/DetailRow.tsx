import { StyleSheet } from 'react-native';
import { spacing, type TextTone } from '../../constants/theme';
import { Row } from './Row';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  /** Colour of `value`. */
  tone?: TextTone;
  emphasized?: boolean;
}

/** A label and its value. The value moves to a second line when both do not fit. */
export function DetailRow({ label, value, tone, emphasized = false }: DetailRowProps) {
  return (
    <Row accessible wrap gap="none" style={styles.row}>
      <Text variant={emphasized ? 'subtitle' : 'body'} tone={emphasized ? 'primary' : 'secondary'}>
        {label}
      </Text>
      <Text
        variant={emphasized ? 'heading' : 'bodyStrong'}
        tone={tone}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.lg },
  value: { flexGrow: 1 },
});
