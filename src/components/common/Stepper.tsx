import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { Column } from './Column';
import { FieldFrame } from './FieldFrame';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { RowLabel, type RowLabelProps } from './RowLabel';
import { Text } from './Text';

interface StepperProps extends RowLabelProps {
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  error?: string | null;
}

export function Stepper({ value, min, max, onChange, error, ...labelProps }: StepperProps) {
  const { t } = useTranslation('common');
  const { label } = labelProps;

  function changeValue(delta: number) {
    const nextValue = Math.min(max, Math.max(min, value + delta));
    AccessibilityInfo.announceForAccessibility(String(nextValue));
    onChange(nextValue);
  }

  return (
    <FieldFrame hideLabel label={label} error={error}>
      <Row wrap gap="xs" justify="flex-end" style={styles.row}>
        <Column minWidth={100}>
          <Row>
            <RowLabel {...labelProps} />
          </Row>
        </Column>
        <Row gap="xs">
          <IconButton
            icon="minus"
            label={t('decrease', { label })}
            disabled={value <= min}
            onPress={() => changeValue(-1)}
          />
          <Text role="status" variant="section" align="center" style={styles.value}>
            {value}
          </Text>
          <IconButton
            icon="plus"
            label={t('increase', { label })}
            disabled={value >= max}
            onPress={() => changeValue(1)}
          />
        </Row>
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  value: { minWidth: spacing.xxl, flexShrink: 0 },
});
