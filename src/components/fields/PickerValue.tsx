import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import type { PickerFieldProps } from './pickerTypes';

export function PickerValue({ icon, displayValue, placeholder }: PickerFieldProps) {
  const { t } = useTranslation('fields');
  return (
    <Row gap="sm" style={styles.row}>
      <Icon name={icon} tone="accent" />
      <Text variant="input" tone={displayValue ? 'primary' : 'muted'}>
        {displayValue || placeholder || t('picker.choose')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md },
});
