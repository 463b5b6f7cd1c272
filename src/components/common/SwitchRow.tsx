import { Pressable, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { sizes, spacing } from '../../constants/theme';
import { Row } from './Row';
import { RowLabel, type RowLabelProps } from './RowLabel';

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...labelProps }: SwitchRowProps) {
  return (
    <Row style={styles.row}>
      {/* Extends the touch target to the label. The switch alone takes focus. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <RowLabel {...labelProps} />
      </Pressable>
      <Switch
        // The native Switch does not map aria-label.
        accessibilityLabel={labelProps.label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
  label: { flex: 1, flexDirection: 'row', paddingVertical: spacing.md },
});
