export type DrivingParams = {
  OfferRide: { rideId: string; mode: 'edit' | 'again' | 'return' } | undefined;
  MyTrips: { tab: 'driving' | 'riding'; period?: 'upcoming' | 'past' } | undefined;
  ManageRide: { rideId: string };
};
