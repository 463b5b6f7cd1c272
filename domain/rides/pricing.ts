import { LIMITS } from '../limits';
import type { Currency } from '../money/currencies';
import { roundToCommonAmount } from '../money/roundAmounts';
import { getCityId } from '../towns/towns';
import type { Booking, Ride, RoutePrice, Segment } from './documents';
import type { TripRole } from './lifecycle';
import { listLegDistancesKm } from './route';

type Tariff = Pick<Ride, 'price_per_seat' | 'leg_prices'>;

const PRICE_HISTORY_LENGTH = 15;

function sumNumbers(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** The whole route costs `price_per_seat`. A part sold by leg costs its legs, but never more. */
export function getSeatPrice({ price_per_seat, leg_prices }: Tariff, segment: Segment): number {
  if (leg_prices === null) return price_per_seat;
  const segmentPrices = leg_prices.slice(segment.from_index, segment.to_index);
  if (segmentPrices.length === leg_prices.length) return price_per_seat;
  return Math.min(price_per_seat, sumNumbers(segmentPrices));
}

export function getBookingAmount(ride: Tariff, segment: Segment, seatCount: number): number {
  return seatCount * getSeatPrice(ride, segment);
}

/** Shares `pricePerSeat` between the legs by distance, rounded to amounts that people quote. */
export function suggestLegPrices(
  townIds: readonly string[],
  pricePerSeat: number,
  currency: Currency,
): number[] {
  // Two towns can have the same coordinates, and the total must not be 0.
  const distancesKm = listLegDistancesKm(townIds).map((distanceKm) => Math.max(1, distanceKm));
  const pricePerKm = pricePerSeat / sumNumbers(distancesKm);
  return distancesKm.map((distanceKm) =>
    Math.min(pricePerSeat, roundToCommonAmount(distanceKm * pricePerKm, currency)),
  );
}

/** Exactly 24 hours before departure is already late. */
export function isLateCancellation(departureMs: number, nowMs: number): boolean {
  return departureMs - nowMs <= LIMITS.lateCancellationMs;
}

/** What the passenger gets back if `role` cancels now. A request has paid nothing, so it is 0. */
export function getRefundAmount(
  booking: Pick<Booking, 'held_amount' | 'depart_at'>,
  role: TripRole,
  nowMs: number,
): number {
  const isHalved = role === 'passenger' && isLateCancellation(booking.depart_at, nowMs);
  return isHalved ? Math.ceil(booking.held_amount / 2) : booking.held_amount;
}

export function getRoutePriceId(fromTownId: string, toTownId: string, currency: Currency): string {
  return `${getCityId(fromTownId)}_${getCityId(toTownId)}_${currency}`;
}

/** Appends `price` to a route's history. The typical price is the lower median. */
export function addRoutePrice(previousPrices: number[], price: number): Omit<RoutePrice, 'id'> {
  const recentPrices = [...previousPrices, price].slice(-PRICE_HISTORY_LENGTH);
  const sortedPrices = [...recentPrices].sort((a, b) => a - b);
  const medianPrice = sortedPrices[Math.floor((sortedPrices.length - 1) / 2)];
  return { recent_prices: recentPrices, typical_price: medianPrice ?? price };
}
