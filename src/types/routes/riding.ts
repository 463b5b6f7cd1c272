export type RidingParams = {
  FindRide: undefined;
  RideResults: {
    fromTownId: string;
    toTownId: string;
    date: string;
    seats: number;
    womenOnly: boolean;
  };
  RideDetail: { rideId: string; fromTownId?: string; toTownId?: string; seats?: number };
  Booking: { bookingId: string };
  RouteAlerts: undefined;
};
