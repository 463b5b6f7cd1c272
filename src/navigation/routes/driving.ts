import { ManageRideScreen } from '../../screens/driving/ManageRideScreen';
import { MyTripsScreen } from '../../screens/driving/MyTripsScreen';
import { OfferRideScreen } from '../../screens/driving/OfferRideScreen';
import type { DrivingParams } from '../../types/routes/driving';
import type { RouteTable } from '../routeTable';

export const DRIVING_ROUTES: RouteTable<DrivingParams> = {
  OfferRide: { getComponent: () => OfferRideScreen, link: 'offer' },
  MyTrips: { getComponent: () => MyTripsScreen, link: 'trips' },
  ManageRide: { getComponent: () => ManageRideScreen, link: 'trips/:rideId' },
};
