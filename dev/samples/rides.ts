import type { CallInput } from '@ayari/domain/contract';
import { getCountryCurrency } from '@ayari/domain/money/currencies';
import type { Ride } from '@ayari/domain/rides/documents';
import { getBookingAmount, suggestLegPrices } from '@ayari/domain/rides/pricing';
import { getStop } from '@ayari/domain/rides/route';
import { addDaysToDate, getWeekday } from '@ayari/domain/time/calendar';
import { DAY_MS } from '@ayari/domain/time/durations';
import { getLocalDate } from '@ayari/domain/time/zonedTime';
import { getTown } from '@ayari/domain/towns/towns';

import type { LocalServer } from '../localServer';
import {
  SAMPLE_OFFERS,
  SAMPLE_RIDE_CARS,
  SAMPLE_STOPS,
  type SampleBooking,
  type SampleOffer,
} from './rideOffers';
import type { Seeder } from './seeder';

const REPEAT_DAY_COUNT = 21;

function toOfferInput(offer: SampleOffer, nowMs: number): CallInput<'offerRide'> {
  const stops = offer.route.map((name) => ({ ...SAMPLE_STOPS[name], offset_minutes: null }));
  const townIds = stops.map((stop) => stop.town_id);
  const origin = getTown(getStop(townIds, 0));
  const currency = getCountryCurrency(origin.country);
  const date = addDaysToDate(getLocalDate(nowMs, origin.time_zone), offer.dayOffset);
  const weekly = {
    weekdays: [getWeekday(date)],
    until_date: addDaysToDate(date, REPEAT_DAY_COUNT),
  };
  const { plate, ...car } = SAMPLE_RIDE_CARS[offer.driver];
  return {
    stops,
    date,
    time: offer.time,
    seats_total: 3,
    price_per_seat: offer.price,
    leg_prices: offer.isSoldByLeg ? suggestLegPrices(townIds, offer.price, currency) : null,
    currency,
    car,
    plate,
    women_only: false,
    instant_booking: false,
    notes: '',
    repeat: offer.repeatsWeekly ? weekly : null,
    ...offer.options,
  };
}

async function seedBooking(server: LocalServer, ride: Ride, uid: string, sample: SampleBooking) {
  const { seats = 1, to, isUnanswered = false } = sample;
  const to_index = to ? ride.stops.indexOf(SAMPLE_STOPS[to].town_id) : ride.stops.length - 1;
  const amount = getBookingAmount(ride, { from_index: 0, to_index }, seats);
  const { booking_id, status } = await server.call(uid, 'bookRide', {
    ride_id: ride.id,
    from_town_id: getStop(ride.stops, 0),
    to_town_id: getStop(ride.stops, to_index),
    seats,
    amount,
    currency: ride.currency,
    companions_confirmed: true,
  });
  if (status === 'accepted' || isUnanswered) return;
  await server.call(ride.driver_id, 'respondBooking', { booking_id, response: 'accept' });
}

async function finishRide(server: LocalServer, ride: Ride): Promise<void> {
  server.clock.setTime(getStop(ride.itinerary, -1).stop_at);
  await server.call(ride.driver_id, 'completeRide', { ride_id: ride.id });
  for (const { id, passenger_id } of await server.listDocuments('bookings', { ride_id: ride.id })) {
    const rating = { context_type: 'booking', context_id: id, stars: 5 } as const;
    await server.call(passenger_id, 'confirmTrip', { booking_id: id });
    await server.call(passenger_id, 'rate', {
      ...rating,
      comment: 'Left on time and drove with care.',
    });
    await server.call(ride.driver_id, 'rate', {
      ...rating,
      comment: 'Punctual, and good company.',
    });
  }
}

export const seedRides: Seeder = async (server, users) => {
  const nowMs = server.clock.now();
  for (const offer of SAMPLE_OFFERS) {
    const isPast = offer.dayOffset < 0;
    server.clock.setTime(isPast ? nowMs + (offer.dayOffset - 2) * DAY_MS : nowMs);
    const input = toOfferInput(offer, nowMs);
    const { ride_id } = await server.call(users[offer.driver].id, 'offerRide', input);
    const ride = await server.getDocument('rides', ride_id);
    for (const booking of offer.bookings ?? []) {
      await seedBooking(server, ride, users[booking.passenger].id, booking);
    }
    if (isPast) await finishRide(server, ride);
  }
};
