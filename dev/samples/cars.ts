import type { User } from '@ayari/domain/accounts/documents';
import { getRentalAmount } from '@ayari/domain/rentals/cars';
import { getCarToday } from '@ayari/domain/rentals/dates';
import type { Car, CarSide } from '@ayari/domain/rentals/documents';
import { addDaysToDate } from '@ayari/domain/time/calendar';
import { DAY_MS } from '@ayari/domain/time/durations';

import type { LocalServer } from '../localServer';
import { SAMPLE_CARS, type SampleCar } from './carListings';
import { renderCarPicture, type CarAppearance } from './carPictures';
import type { SampleUsers } from './people';
import type { Seeder } from './seeder';

const HISTORY_DAYS = 20;
const AVAILABILITY_DAYS = 150;
const RENTAL_DAYS = 2;

async function uploadPictures(server: LocalServer, uid: string, appearance: CarAppearance) {
  async function uploadSide(side: CarSide): Promise<string> {
    const base64 = (await renderCarPicture(appearance, side)).toString('base64');
    return (await server.call(uid, 'uploadPhoto', { base64 })).url;
  }
  return {
    right: await uploadSide('right'),
    front: await uploadSide('front'),
    left: await uploadSide('left'),
    back: await uploadSide('back'),
  };
}

async function listSampleCar(
  server: LocalServer,
  users: SampleUsers,
  sample: SampleCar,
): Promise<Car> {
  const { id: uid, home_town_id: town_id } = users[sample.owner];
  const today = getCarToday({ town_id }, server.clock.now());
  const { car_id } = await server.call(uid, 'listCar', {
    listing: {
      seats: 5,
      transmission: 'automatic',
      fuel: 'petrol',
      photo_urls: Object.values(await uploadPictures(server, uid, sample.appearance)),
      town_id,
      available_from: today,
      available_to: addDaysToDate(today, AVAILABILITY_DAYS),
      rules: 'No smoking. Return it clean, with the same fuel.',
      requires_verified_phone: false,
      required_trip_count: 0,
      ...sample.listing,
    },
  });
  return server.getDocument('cars', car_id);
}

async function requestCar(
  server: LocalServer,
  borrower: User,
  car: Car,
  daysAhead: number,
): Promise<string> {
  const startDate = addDaysToDate(getCarToday(car, server.clock.now()), daysAhead);
  const range = { start_date: startDate, end_date: addDaysToDate(startDate, RENTAL_DAYS - 1) };
  const price = { amount: getRentalAmount(car, range), currency: car.currency };
  const { rental_id } = await server.call(borrower.id, 'requestRental', {
    car_id: car.id,
    ...range,
    ...price,
  });
  return rental_id;
}

/** A whole rental with both condition records and both ratings. It advances the clock by a day. */
async function createPastRental(
  server: LocalServer,
  borrower: User,
  car: Car,
  appearance: CarAppearance,
) {
  const rental_id = await requestCar(server, borrower, car, 0);
  await server.call(car.owner_id, 'respondRental', { rental_id, response: 'approve' });
  const handoverUrls = await uploadPictures(server, borrower.id, {
    ...appearance,
    scene: 'morning',
  });
  await server.call(borrower.id, 'recordCondition', {
    rental_id,
    stage: 'handover',
    condition: { photo_urls: handoverUrls, fuel_level: 'full', odometer_km: 84_210 },
  });
  await server.call(borrower.id, 'confirmHandover', { rental_id });

  server.clock.advanceTime(DAY_MS);
  const returnUrls = await uploadPictures(server, car.owner_id, appearance);
  await server.call(car.owner_id, 'recordCondition', {
    rental_id,
    stage: 'return',
    condition: { photo_urls: returnUrls, fuel_level: 'full', odometer_km: 84_396 },
  });
  await server.call(car.owner_id, 'returnRental', { rental_id });

  const rating = { context_type: 'rental', context_id: rental_id, stars: 5 } as const;
  await server.call(borrower.id, 'rate', { ...rating, comment: 'Spotless car, and the AC works.' });
  await server.call(car.owner_id, 'rate', { ...rating, comment: 'Back on time with a full tank.' });
}

export const seedCars: Seeder = async (server, users) => {
  const nowMs = server.clock.now();
  server.clock.advanceTime(-HISTORY_DAYS * DAY_MS);
  const { corolla, picanto, ...otherSamples } = SAMPLE_CARS;
  const corollaCar = await listSampleCar(server, users, corolla);
  const picantoCar = await listSampleCar(server, users, picanto);
  for (const sample of Object.values(otherSamples)) await listSampleCar(server, users, sample);
  await createPastRental(server, users.amina, corollaCar, corolla.appearance);

  server.clock.setTime(nowMs);
  const rental_id = await requestCar(server, users.osaro, corollaCar, 5);
  await server.call(users.tunde.id, 'respondRental', { rental_id, response: 'approve' });
  await requestCar(server, users.ngozi, picantoCar, 3);
};
