import { getCallingCode } from '@ayari/domain/phones/formatPhone';
import { splitInternationalPhone } from '@ayari/domain/phones/parsePhone';
import { getCountryName, type CountryCode } from '@ayari/domain/places/countries';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { TextField, type TextFieldProps } from '../common/TextField';
import { Touchable } from '../common/Touchable';
import { CountryPicker } from './CountryPicker';

interface PhoneFieldProps extends Omit<TextFieldProps, 'onChange' | 'onChangeText' | 'prefix'> {
  /** The text as typed. `createPhoneTextSchema` parses it. */
  value: string;
  onChange: (text: string) => void;
  country: CountryCode;
  onCountryChange: (country: CountryCode) => void;
}

/** Larger text in the prefix cell would leave no room for the number on a narrow screen. */
const PREFIX_MAX_FONT_SCALE = 1.2;

export function PhoneField({ onChange, country, onCountryChange, ...props }: PhoneFieldProps) {
  const { t } = useTranslation('fields');
  const language = useLanguage();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const callingCode = getCallingCode(country);

  function handleChangeText(text: string) {
    // A pasted or autofilled calling code moves to the prefix cell, so that only one is shown.
    const phone = splitInternationalPhone(text);
    if (phone && phone.country !== country) onCountryChange(phone.country);
    onChange(phone?.nationalText ?? text);
  }

  const prefixCell = (
    <Touchable
      label={t('phone.changeCountry', { country: getCountryName(country, language), callingCode })}
      onPress={() => setIsPickerVisible(true)}
      style={styles.prefixCell}
    >
      <Text tone="secondary" maxFontSizeMultiplier={PREFIX_MAX_FONT_SCALE}>
        {country}
      </Text>
      <Text variant="subtitle" maxFontSizeMultiplier={PREFIX_MAX_FONT_SCALE}>
        {callingCode}
      </Text>
      <Icon name="chevron-down" size={16} tone="muted" />
    </Touchable>
  );

  return (
    <>
      <TextField
        prefix={prefixCell}
        inputMode="tel"
        autoComplete="tel"
        onChangeText={handleChangeText}
        {...props}
      />
      <CountryPicker
        visible={isPickerVisible}
        value={country}
        onSelect={onCountryChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  prefixCell: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
});
