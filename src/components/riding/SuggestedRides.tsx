import { useTranslation } from 'react-i18next';
import type { RideMatches } from '../../hooks/riding/useRideMatches';
import { Button } from '../common/Button';
import { MatchCard } from './MatchCard';

/** A short paged list for the inside of a scrolling screen. */
export function SuggestedRides({ matches, seats }: { matches: RideMatches; seats: number }) {
  const { t } = useTranslation('common');
  return (
    <>
      {matches.data?.map((match) => (
        <MatchCard key={match.ride.id} match={match} seats={seats} />
      ))}
      {matches.hasMore && (
        <Button
          variant="text"
          label={t('showMore')}
          loading={matches.isLoadingMore}
          onPress={matches.loadMore}
        />
      )}
    </>
  );
}
