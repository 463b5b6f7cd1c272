import { findTown } from '@ayari/domain/towns/towns';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { FieldFrame } from '../common/FieldFrame';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import type { FieldBinding } from '../forms/FormField';
import { TownPicker } from '../towns/TownPicker';

interface RouteTownRowProps extends FieldBinding<string> {
  label: string;
  marker: ReactNode;
}

export function RouteTownRow({ label, marker, value, onChange, error }: RouteTownRowProps) {
  const { t } = useTranslation('towns');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const town = findTown(value);
  const text = town?.name ?? t('placeholder');
  return (
    <View>
      <FieldFrame hideLabel label={label} error={error}>
        <Touchable
          label={`${label}, ${text}`}
          onPress={() => setIsPickerVisible(true)}
          style={styles.row}
        >
          <View style={styles.marker}>{marker}</View>
          <Stack fill gap="none">
            <Text variant="overline" tone="muted">
              {label}
            </Text>
            <Text variant="section" tone={town ? 'primary' : 'muted'}>
              {text}
            </Text>
          </Stack>
        </Touchable>
      </FieldFrame>
      <TownPicker
        visible={isPickerVisible}
        title={label}
        onSelect={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  marker: { width: 20, alignItems: 'center' },
});
