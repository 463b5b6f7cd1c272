import { buildRideBookingsQuery } from '../../services/queries/rides';
import { buildTripCardsQuery } from '../../services/queries/riding';
import { defineLiveList } from './resources';

/** Separate from `rideBookingsResource`, so that browsing evicts no saved passenger list. */
export const ownRideBookingsResource = defineLiveList('ownRideBookings', buildRideBookingsQuery);

/** Two copies, because the listener for the previous ids outlives a change of ids. */
export const upcomingTripCardsResource = defineLiveList('upcomingTripCards', buildTripCardsQuery, {
  savedCount: 2,
});
