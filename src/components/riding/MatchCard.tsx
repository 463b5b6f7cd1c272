import type { RideMatch } from '@ayari/domain/search/matches';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { RideCard } from '../rides/RideCard';

/** A RideCard that opens the ride with the searched segment and `seats` selected. */
export function MatchCard({ match, seats }: { match: RideMatch; seats: number }) {
  const navigation = useAppNavigation();
  const { ride, segment, fromStop, toStop } = match;
  const params = { rideId: ride.id, fromTownId: fromStop.town_id, toTownId: toStop.town_id, seats };
  return (
    <RideCard
      ride={ride}
      segment={segment}
      onPress={() => navigation.navigate('RideDetail', params)}
    />
  );
}
