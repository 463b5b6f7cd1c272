import { seatCountSchema } from '@ayari/domain/rides/contract';
import type { Booking, Ride, Segment } from '@ayari/domain/rides/documents';
import { isExpiredRequest } from '@ayari/domain/rides/lifecycle';
import { findSegment, getFullSegment } from '@ayari/domain/rides/route';
import { findTown } from '@ayari/domain/towns/towns';
import { rideResource, rideSearchResource } from '../../redux/api/rides';
import { ownRideBookingsResource } from '../../redux/api/riding';
import type { RidingParams } from '../../types/routes/riding';
import { useCurrentUser } from '../useCurrentUser';
import { useNow } from '../useNow';
import { useResource } from '../useResource';
import { useListedDocument } from '../useListedDocument';

type RideDetailParams = RidingParams['RideDetail'];

export function useRide(rideId: string) {
  return useListedDocument(rideResource, rideSearchResource, rideId);
}

/** The current user's booking that holds seats on the ride. */
export function useOwnBooking(rideId: string): Booking | undefined {
  const uid = useCurrentUser().id;
  const nowMs = useNow();
  const bookings = useResource(ownRideBookingsResource, { rideId, uid, role: 'passenger' });
  return bookings.data?.find((booking) => !isExpiredRequest(booking, nowMs));
}

/** A link can omit the towns or name unknown ones, which selects the whole route. */
export function parseSegment(ride: Ride, params: RideDetailParams): Segment {
  const fromTown = findTown(params.fromTownId ?? '');
  const toTown = findTown(params.toTownId ?? '');
  const segment = fromTown && toTown && findSegment(ride.stops, fromTown.id, toTown.id);
  return segment ?? getFullSegment(ride.stops);
}

export function parseSeatCount(params: RideDetailParams): number {
  return seatCountSchema.catch(1).parse(params.seats);
}
