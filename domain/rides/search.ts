import { addDaysToDate, listDates } from '../time/calendar';
import { getLocalDate } from '../time/zonedTime';
import { getCityId, getTown } from '../towns/towns';
import type { Ride, RideStop, Segment } from './documents';
import { getRideStatus } from './lifecycle';
import { getSeatPrice } from './pricing';
import { findSegment, getStop, listSegments } from './route';
import { countFreeSeats } from './seats';

const NEARBY_DAY_COUNT = 3;

/** A ride as it applies to one passenger's segment. */
export interface SegmentQuote {
  segment: Segment;
  fromStop: RideStop;
  toStop: RideStop;
  seatPrice: number;
  freeSeatCount: number;
}

/** A suburb counts as its city. */
export function getSearchKey(fromTownId: string, toTownId: string, date: string): string {
  return `${getCityId(fromTownId)}_${getCityId(toTownId)}_${date}`;
}

/** The scheduled date in the stop's own time zone. */
export function getStopDate(stop: Pick<RideStop, 'town_id' | 'stop_at'>): string {
  return getLocalDate(stop.stop_at, getTown(stop.town_id).time_zone);
}

/** Each segment with a free seat, under its boarding date and under the ride's departure date. */
export function listSearchKeys(ride: Omit<Ride, 'search_keys' | 'due_at'>): string[] {
  if (ride.status !== 'open') return [];
  const departureDate = getStopDate(getStop(ride.itinerary, 0));
  return listSegments(ride.stops)
    .filter((segment) => countFreeSeats(ride, segment) > 0)
    .flatMap(({ from_index, to_index }) => {
      const fromStop = getStop(ride.itinerary, from_index);
      const dates = new Set([departureDate, getStopDate(fromStop)]);
      const toTownId = getStop(ride.stops, to_index);
      return [...dates].map((date) => getSearchKey(fromStop.town_id, toTownId, date));
    });
}

export function quoteSegment(ride: Ride, segment: Segment): SegmentQuote {
  return {
    segment,
    fromStop: getStop(ride.itinerary, segment.from_index),
    toStop: getStop(ride.itinerary, segment.to_index),
    seatPrice: getSeatPrice(ride, segment),
    freeSeatCount: countFreeSeats(ride, segment),
  };
}

/** Applies what a search key leaves out: the seat count, and a departure since the last sweep. */
export function matchRide(
  ride: Ride,
  search: { fromTownId: string; toTownId: string; seats: number },
  nowMs: number,
): SegmentQuote | undefined {
  const segment = findSegment(ride.stops, search.fromTownId, search.toTownId);
  if (!segment || getRideStatus(ride, nowMs) !== 'open') return undefined;
  const quote = quoteSegment(ride, segment);
  return quote.freeSeatCount >= search.seats ? quote : undefined;
}

/** Up to three days either side of `date`, without `date` itself or days before `today`. */
export function listNearbyDates(date: string, today: string): string[] {
  const dates = listDates(
    addDaysToDate(date, -NEARBY_DAY_COUNT),
    addDaysToDate(date, NEARBY_DAY_COUNT),
  );
  return dates.filter((nearbyDate) => nearbyDate !== date && nearbyDate >= today);
}
