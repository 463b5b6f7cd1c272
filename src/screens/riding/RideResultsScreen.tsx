import { searchCriteriaSchema, type SearchCriteria } from '@ayari/domain/search/criteria';
import { formatRoute } from '@ayari/domain/towns/formatRoute';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { BrokenLinkScreen } from '../../components/riding/BrokenLinkScreen';
import { DaySwitcher } from '../../components/riding/DaySwitcher';
import { MatchCard } from '../../components/riding/MatchCard';
import { NoRides } from '../../components/riding/NoRides';
import { ResultCount } from '../../components/riding/ResultCount';
import { useRecordSearch } from '../../hooks/riding/useRecentSearches';
import { useSearchResults } from '../../hooks/riding/useRideMatches';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { ScreenProps } from '../../types/navigation';

export function RideResultsScreen({ route, navigation }: ScreenProps<'RideResults'>) {
  const { t } = useTranslation('rides');
  const isFemale = useCurrentUser().gender === 'female';
  // The parameters can come from someone else's link, or from a mistyped one.
  const criteria = useMemo(() => {
    const { data } = searchCriteriaSchema.safeParse(route.params);
    return data && { ...data, womenOnly: data.womenOnly && isFemale };
  }, [route.params, isFemale]);

  if (!criteria) {
    return <BrokenLinkScreen title={t('results.title')} heading={t('results.invalidTitle')} />;
  }
  return (
    <RideResults criteria={criteria} onDateChange={(date) => navigation.setParams({ date })} />
  );
}

interface RideResultsProps {
  criteria: SearchCriteria;
  onDateChange: (date: string) => void;
}

function RideResults({ criteria, onDateChange }: RideResultsProps) {
  const results = useSearchResults(criteria);
  useRecordSearch(criteria);
  return (
    <Screen
      scroll={false}
      title={formatRoute(criteria.fromTownId, criteria.toTownId)}
      syncedAtMs={results.syncedAtMs}
    >
      <PagedList
        list={results}
        getKey={(match) => match.ride.id}
        renderItem={(match) => <MatchCard match={match} seats={criteria.seats} />}
        header={
          <>
            <DaySwitcher criteria={criteria} onChange={onDateChange} />
            {results.data && (
              <ResultCount count={results.data.length} isPartial={results.isPartial} />
            )}
          </>
        }
        empty={results.isPartial ? null : <NoRides criteria={criteria} />}
      />
    </Screen>
  );
}
