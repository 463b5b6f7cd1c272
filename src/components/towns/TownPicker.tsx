import type { CountryCode } from '@ayari/domain/places/countries';
import { listLargestCities, searchTowns } from '@ayari/domain/towns/searchTowns';
import { use, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { CurrentUserContext } from '../../hooks/useCurrentUser';
import { useNearestTown } from '../../hooks/useNearestTown';
import { useRecentTowns } from '../../hooks/useRecentTowns';
import { EmptyState } from '../common/EmptyState';
import { FullScreenModal } from '../common/FullScreenModal';
import type { ModalProps } from '../common/ModalFrame';
import { SearchField } from '../common/SearchField';
import { NearestTown } from './NearestTown';
import { TownList } from './TownList';

interface TownSearchProps {
  /** The country whose towns rank first. Defaults to the signed-in user's. */
  homeCountry?: CountryCode;
  onSelect: (townId: string) => void;
}

/** A selection calls `onSelect` and then `onClose`. */
export function TownPicker({ homeCountry, onSelect, ...modalProps }: TownSearchProps & ModalProps) {
  const user = use(CurrentUserContext);
  return (
    <FullScreenModal scroll={false} {...modalProps}>
      <TownSearch
        homeCountry={homeCountry ?? user?.country}
        onSelect={(townId) => {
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
  const { recentTowns, addRecentTown } = useRecentTowns();
  const { nearest, requestNearestTown } = useNearestTown();
  const matches = useMemo(() => searchTowns(query, homeCountry), [query, homeCountry]);
  const largestCities = useMemo(
    () => (homeCountry ? listLargestCities(homeCountry) : []),
    [homeCountry],
  );

  function selectTown(townId: string): void {
    addRecentTown(townId);
    onSelect(townId);
  }

  function renderSuggestions() {
    const otherCities = largestCities.filter(
      (city) => !recentTowns.some(({ id }) => id === city.id),
    );
    return (
      <>
        <NearestTown nearest={nearest} onRequest={requestNearestTown} onSelect={selectTown} />
        <TownList title={t('recent')} icon="history" towns={recentTowns} onSelect={selectTown} />
        <TownList
          title={t('largest')}
          icon="city-variant-outline"
          towns={otherCities}
          onSelect={selectTown}
        />
      </>
    );
  }

  function renderMatches() {
    return matches.length > 0 ? (
      <TownList icon="map-marker-outline" towns={matches} onSelect={selectTown} />
    ) : (
      <EmptyState
        icon="map-search-outline"
        title={t('noMatch.title')}
        message={t('noMatch.message')}
      />
    );
  }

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
        {query.trim() === '' ? renderSuggestions() : renderMatches()}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  search: { padding: spacing.lg },
  results: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.none },
});
