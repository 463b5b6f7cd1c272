import type { Currency } from '@ayari/domain/money/currencies';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';

interface PresetGridProps {
  presets: number[];
  currency: Currency;
  value: number | null;
  onChange: (amount: number) => void;
}

/** The most characters, over all labels, that fit in one row of a small phone. */
const MAX_ROW_LENGTH = 18;

/** One row of amounts, or two columns if their labels are long. */
export function PresetGrid({ presets, currency, value, onChange }: PresetGridProps) {
  const { t } = useTranslation('wallet');
  const { formatAmount } = useFormatters();
  const getLabel = (amount: number) => formatAmount(amount, currency);
  const hasTwoColumns = presets.map(getLabel).join('').length > MAX_ROW_LENGTH;
  return (
    <Row role="radiogroup" aria-label={t('presets')} wrap gap="sm">
      {presets.map((amount) => (
        <View key={amount} style={[styles.cell, hasTwoColumns && styles.wideCell]}>
          <Pill
            role="radio"
            label={getLabel(amount)}
            selected={amount === value}
            onPress={() => onChange(amount)}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  wideCell: { minWidth: '48%' },
});
