import { listNearbyTowns } from '../towns/geography';
import { getTown, type Town } from '../towns/towns';
import type { CarTerms, Fuel, Transmission } from './documents';

const NEARBY_TOWN_COUNT = 60;
const SUGGESTED_TOWN_COUNT = 4;

/** The choices of the "at least this many seats" filter. */
export const MIN_SEAT_OPTIONS = [4, 5, 6, 7, 10] as const;

/** `null` accepts any value. */
export interface CarFilter {
  minSeats: (typeof MIN_SEAT_OPTIONS)[number] | null;
  transmission: Transmission | null;
  fuel: Fuel | null;
}

export function getFilterKey({ transmission, fuel, minSeats }: CarFilter): string {
  return [transmission, fuel, minSeats].map((value) => value ?? 'any').join('_');
}

/** The key of every filter that `car` matches, so that one index serves all their combinations. */
export function listFilterKeys(car: Pick<CarTerms, 'seats' | 'transmission' | 'fuel'>): string[] {
  const seatOptions = [null, ...MIN_SEAT_OPTIONS.filter((minSeats) => minSeats <= car.seats)];
  return [null, car.transmission].flatMap((transmission) =>
    [null, car.fuel].flatMap((fuel) =>
      seatOptions.map((minSeats) => getFilterKey({ transmission, fuel, minSeats })),
    ),
  );
}

/** The largest nearby towns in the same country. The very nearest are often villages with no cars. */
export function suggestSearchTowns(townId: string): Town[] {
  const { country } = getTown(townId);
  return listNearbyTowns(townId, NEARBY_TOWN_COUNT)
    .filter((town) => town.country === country)
    .sort((first, second) => second.population - first.population)
    .slice(0, SUGGESTED_TOWN_COUNT);
}
