import { getCountryName, type CountryCode } from '@ayari/domain/places/countries';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import type { FieldProps } from '../common/FieldFrame';
import { SelectField } from '../common/SelectField';
import { CountryPicker } from './CountryPicker';

interface CountryFieldProps extends FieldProps {
  value: CountryCode | null;
  onChange: (country: CountryCode) => void;
}

export function CountryField({ value, onChange, ...fieldProps }: CountryFieldProps) {
  const { t } = useTranslation('fields');
  const language = useLanguage();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        icon="earth"
        value={value && getCountryName(value, language)}
        placeholder={t('country.choose')}
        onPress={() => setIsPickerVisible(true)}
      />
      <CountryPicker
        visible={isPickerVisible}
        value={value}
        onSelect={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
