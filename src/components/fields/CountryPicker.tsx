import { getCallingCode } from '@ayari/domain/phones/formatPhone';
import { getCountryName, type CountryCode } from '@ayari/domain/places/countries';
import { searchCountries } from '@ayari/domain/places/searchCountries';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { EmptyState } from '../common/EmptyState';
import { FullScreenModal } from '../common/FullScreenModal';
import { Icon } from '../common/Icon';
import { SearchField } from '../common/SearchField';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface CountryListProps {
  value: CountryCode | null;
  onSelect: (country: CountryCode) => void;
}

interface CountryPickerProps extends CountryListProps {
  visible: boolean;
  onClose: () => void;
}

interface CountryRowProps {
  country: CountryCode;
  isSelected: boolean;
  onPress: () => void;
}

function CountryRow({ country, isSelected, onPress }: CountryRowProps) {
  const name = getCountryName(country, useLanguage());
  const callingCode = getCallingCode(country);
  return (
    <Touchable
      label={`${name}, ${callingCode}`}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <Text variant={isSelected ? 'bodyStrong' : 'body'} style={styles.name}>
        {name}
      </Text>
      {isSelected && <Icon name="check" tone="accent" />}
      <Text tone="secondary">{callingCode}</Text>
    </Touchable>
  );
}

function CountryList({ value, onSelect }: CountryListProps) {
  const { t } = useTranslation('fields');
  const language = useLanguage();
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('country.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <FlatList
        data={searchCountries(searchText, language)}
        keyExtractor={(country) => country}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        renderItem={({ item }) => (
          <CountryRow country={item} isSelected={item === value} onPress={() => onSelect(item)} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="earth"
            title={t('country.noMatchTitle')}
            message={t('country.noMatchMessage')}
          />
        }
      />
    </>
  );
}

export function CountryPicker({ visible, value, onSelect, onClose }: CountryPickerProps) {
  const { t } = useTranslation('fields');

  function selectCountry(country: CountryCode) {
    onSelect(country);
    onClose();
  }

  return (
    <FullScreenModal visible={visible} title={t('country.choose')} onClose={onClose} scroll={false}>
      <CountryList value={value} onSelect={selectCountry} />
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  search: { padding: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  selectedRow: { backgroundColor: colors.accentFaint },
  name: { flex: 1 },
});
