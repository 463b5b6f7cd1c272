import { MAX_BADGE_COUNT } from '../../constants/badges';
import {
  buildLiveRentalsQuery,
  buildPastRentalsQuery,
  buildRentalRequestsQuery,
} from '../../services/queries/rentals';
import { defineLiveDocument, defineLiveList } from './resources';

const RENTAL_PAGE_SIZE = 10;

export const rentalResource = defineLiveDocument('rentals', { savedCount: 10 });
export const rentalPlateResource = defineLiveDocument('rentalPlates', { savedCount: 10 });

export const liveRentalsResource = defineLiveList('liveRentals', buildLiveRentalsQuery, {
  savedCount: 2,
  pageSize: RENTAL_PAGE_SIZE,
});
export const pastRentalsResource = defineLiveList('pastRentals', buildPastRentalsQuery, {
  pageSize: RENTAL_PAGE_SIZE,
});
export const rentalRequestsResource = defineLiveList('rentalRequests', buildRentalRequestsQuery, {
  savedCount: 1,
  pageSize: MAX_BADGE_COUNT + 1,
});
