import { LIMITS } from '@ayari/domain/limits';
import { MAX_BADGE_COUNT } from '../../constants/badges';
import {
  buildBookingRequestsQuery,
  buildPaidCancellationsQuery,
  buildPastBookingsQuery,
  buildPastRidesQuery,
  buildRideBookingsQuery,
  buildRideSearchQuery,
  buildUpcomingBookingsQuery,
  buildUpcomingRidesQuery,
} from '../../services/queries/rides';
import { defineLiveDocument, defineLiveList } from './resources';

/** Every seat sold separately on every leg, so that a passenger list is always one page. */
const MAX_BOOKINGS_PER_RIDE = LIMITS.rideSeats * (LIMITS.intermediateStops + 1);
/** More cards than a screen shows. Scrolling loads the rest. */
export const SEARCH_PAGE_SIZE = 5;
/** Small, because Home reads the first page at every start. My trips shares those listeners. */
const UPCOMING_PAGE_SIZE = 5;
const REQUEST_PAGE_SIZE = MAX_BADGE_COUNT + 1;

export const rideResource = defineLiveDocument('rides', { savedCount: 10 });
export const rideManifestResource = defineLiveDocument('rideManifests', { savedCount: 5 });
export const bookingResource = defineLiveDocument('bookings', { savedCount: 10 });
export const tripCardResource = defineLiveDocument('tripCards', { savedCount: 10 });
export const routePriceResource = defineLiveDocument('routePrices');

export const rideSearchResource = defineLiveList('rideSearch', buildRideSearchQuery, {
  savedCount: 3,
  pageSize: SEARCH_PAGE_SIZE,
});
export const nearbyDayRidesResource = defineLiveList('nearbyDayRides', buildRideSearchQuery, {
  pageSize: SEARCH_PAGE_SIZE,
});
export const upcomingRidesResource = defineLiveList('upcomingRides', buildUpcomingRidesQuery, {
  savedCount: 1,
  pageSize: UPCOMING_PAGE_SIZE,
});
export const pastRidesResource = defineLiveList('pastRides', buildPastRidesQuery);
export const upcomingBookingsResource = defineLiveList(
  'upcomingBookings',
  buildUpcomingBookingsQuery,
  { savedCount: 1, pageSize: UPCOMING_PAGE_SIZE },
);
export const pastBookingsResource = defineLiveList('pastBookings', buildPastBookingsQuery);
export const bookingRequestsResource = defineLiveList(
  'bookingRequests',
  buildBookingRequestsQuery,
  { savedCount: 1, pageSize: REQUEST_PAGE_SIZE },
);
export const rideBookingsResource = defineLiveList('rideBookings', buildRideBookingsQuery, {
  savedCount: 5,
  pageSize: MAX_BOOKINGS_PER_RIDE,
});
export const paidCancellationsResource = defineLiveList(
  'paidCancellations',
  buildPaidCancellationsQuery,
  { savedCount: 5, pageSize: MAX_BOOKINGS_PER_RIDE },
);
