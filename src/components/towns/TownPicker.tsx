import type { CountryCode } from '@ayari/domain/places/countries';
import { use, useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { CurrentUserContext } from '../../hooks/useCurrentUser';
import { useRecentTowns } from '../../hooks/useRecentTowns';
import { FullScreenModal } from '../common/FullScreenModal';
import type { ModalProps } from '../common/ModalFrame';
import { SearchField } from '../common/SearchField';
import { TownResults } from './TownResults';

interface TownSearchProps {
  /** The country whose towns rank first. Defaults to the signed-in user's. */
  homeCountry?: CountryCode;
  onSelect: (townId: string) => void;
}

/** A selection calls `onSelect` and then `onClose`. */
export function TownPicker({ homeCountry, onSelect, ...modalProps }: TownSearchProps & ModalProps) {
  const user = use(CurrentUserContext);
  const { addRecentTown } = useRecentTowns();
  return (
    <FullScreenModal scroll={false} {...modalProps}>
      <TownSearch
        homeCountry={homeCountry ?? user?.country}
        onSelect={(townId) => {
          addRecentTown(townId);
          onSelect(townId);
          modalProps.onClose();
        }}
      />
    </FullScreenModal>
  );
}

// Mounted only while the modal is visible, so each opening starts with an empty query.
function TownSearch({ homeCountry, onSelect }: TownSearchProps) {
  const { t } = useTranslation('towns');
  const [query, setQuery] = useState('');
  const scrollRef = useRef<ScrollView>(null);
  // The input updates first, and the next keystroke can interrupt rendering the results.
  const deferredQuery = useDeferredValue(query);

  return (
    <>
      <View style={styles.search}>
        <SearchField
          autoFocus
          label={t('search')}
          value={query}
          onChangeText={(text) => {
            setQuery(text);
            scrollRef.current?.scrollTo({ y: 0, animated: false });
          }}
        />
      </View>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.results}
      >
        <TownResults query={deferredQuery} homeCountry={homeCountry} onSelect={onSelect} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  search: { padding: spacing.lg },
  results: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.none },
});
