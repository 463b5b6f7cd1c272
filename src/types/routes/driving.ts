export type DrivingParams = {
  OfferRide: { rideId: string; mode: 'edit' | 'again' | 'return' } | undefined;
  MyTrips: { tab: 'driving' | 'riding' } | undefined;
  ManageRide: { rideId: string };
};
