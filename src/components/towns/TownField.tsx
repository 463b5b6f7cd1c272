import type { CountryCode } from '@ayari/domain/places/countries';
import { findTown } from '@ayari/domain/towns/towns';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import type { FieldProps } from '../common/FieldFrame';
import type { IconName } from '../common/Icon';
import { SelectField } from '../common/SelectField';
import { TownPicker } from './TownPicker';

interface TownFieldProps extends FieldProps {
  /** A town id. */
  value: string | null;
  onChange: (townId: string) => void;
  placeholder?: string;
  icon?: IconName;
  /** The country whose towns rank first. Defaults to the signed-in user's. */
  homeCountry?: CountryCode;
  disabled?: boolean;
  ref?: Ref<View>;
}

export function TownField({
  value,
  onChange,
  placeholder,
  icon = 'map-marker-outline',
  homeCountry,
  ...fieldProps
}: TownFieldProps) {
  const { t } = useTranslation('towns');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        icon={icon}
        value={value && findTown(value)?.name}
        placeholder={placeholder ?? t('placeholder')}
        onPress={() => setIsPickerVisible(true)}
      />
      <TownPicker
        visible={isPickerVisible}
        title={fieldProps.label}
        homeCountry={homeCountry}
        onSelect={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
