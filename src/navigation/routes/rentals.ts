import { RecordConditionScreen } from '../../screens/rentals/RecordConditionScreen';
import { RentalRequestsScreen } from '../../screens/rentals/RentalRequestsScreen';
import { RentalScreen } from '../../screens/rentals/RentalScreen';
import type { RentalParams } from '../../types/routes/rentals';
import type { RouteTable } from '../routeTable';

export const RENTAL_ROUTES: RouteTable<RentalParams> = {
  RentalRequests: { getComponent: () => RentalRequestsScreen, link: 'rentals' },
  Rental: { getComponent: () => RentalScreen, link: 'rentals/:rentalId' },
  RecordCondition: {
    getComponent: () => RecordConditionScreen,
    link: {
      path: 'rentals/:rentalId/record/:stage',
      parse: { stage: (text: string) => (text === 'return' ? 'return' : 'handover') },
    },
  },
};
