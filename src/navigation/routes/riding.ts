import { BookingScreen } from '../../screens/riding/BookingScreen';
import { FindRideScreen } from '../../screens/riding/FindRideScreen';
import { RideDetailScreen } from '../../screens/riding/RideDetailScreen';
import { RideResultsScreen } from '../../screens/riding/RideResultsScreen';
import { RouteAlertsScreen } from '../../screens/riding/RouteAlertsScreen';
import type { RidingParams } from '../../types/routes/riding';
import type { RouteTable } from '../routeTable';

export const RIDING_ROUTES: RouteTable<RidingParams> = {
  FindRide: { getComponent: () => FindRideScreen, link: 'find' },
  RideResults: {
    getComponent: () => RideResultsScreen,
    link: {
      path: 'find/results',
      parse: { seats: Number, womenOnly: (value: string) => value === 'true' },
    },
  },
  RideDetail: {
    getComponent: () => RideDetailScreen,
    link: { path: 'rides/:rideId', parse: { seats: Number } },
  },
  Booking: { getComponent: () => BookingScreen, link: 'bookings/:bookingId' },
  RouteAlerts: { getComponent: () => RouteAlertsScreen, link: 'alerts' },
};
