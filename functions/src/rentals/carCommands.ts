import { Refusal } from '@ayari/domain/errors';
import { getNewestCarYear } from '@ayari/domain/rentals/cars';
import type { CarListing } from '@ayari/domain/rentals/contract';
import { findAvailabilityRefusal, findDateRefusal } from '@ayari/domain/rentals/dates';
import type { Handler } from '../core/handler';
import { addHolding, removeHolding } from '../core/usage';
import { attachPhotos, detachPhotos, replacePhotos } from '../photos/attachments';
import { loadOwnCar } from './access';
import { listRentalEntries, saveCar } from './storage';

function requireValidListing(listing: CarListing, nowMs: number): void {
  if (listing.year > getNewestCarYear(nowMs)) {
    throw new Refusal('invalid_input', { field: 'listing.year' });
  }
  const refusal = findAvailabilityRefusal(listing, nowMs);
  if (refusal) throw refusal;
}

export const listCar: Handler<'listCar'> = async (tx, owner, { listing }) => {
  requireValidListing(listing, tx.nowMs);
  const { plate, ...fields } = listing;
  const id = tx.createId('cars');
  await addHolding(tx, owner.id, 'cars', id);
  await attachPhotos(tx, owner.id, `cars/${id}`, fields.photo_urls);
  saveCar(tx, owner, {
    ...fields,
    id,
    status: 'active',
    booked_ranges: [],
    blocked_dates: [],
    created_at: tx.nowMs,
  });
  tx.set('carRecords', {
    id,
    owner_id: owner.id,
    plate,
    earnings: {},
    paid_rental_count: 0,
    live_rentals: [],
  });
  return { car_id: id };
};

export const editCar: Handler<'editCar'> = async (tx, owner, { car_id, listing }) => {
  const car = await loadOwnCar(tx, owner.id, car_id);
  requireValidListing(listing, tx.nowMs);
  const { plate, ...fields } = listing;
  await replacePhotos(tx, owner.id, `cars/${car.id}`, car.photo_urls, fields.photo_urls);
  saveCar(tx, owner, { ...car, ...fields });
  tx.set('carRecords', { ...(await tx.get('carRecords', car.id)), plate });
  return {};
};

export const setCarPaused: Handler<'setCarPaused'> = async (tx, owner, { car_id, is_paused }) => {
  const car = await loadOwnCar(tx, owner.id, car_id);
  saveCar(tx, owner, { ...car, status: is_paused ? 'paused' : 'active' });
  return {};
};

export const deleteCar: Handler<'deleteCar'> = async (tx, owner, { car_id }) => {
  const car = await loadOwnCar(tx, owner.id, car_id);
  const entries = await listRentalEntries(tx, car.id);
  if (entries.length > 0) throw new Refusal('car_has_rentals');
  await removeHolding(tx, owner.id, 'cars', car.id);
  await detachPhotos(tx, `cars/${car.id}`, car.photo_urls);
  saveCar(tx, owner, { ...car, status: 'deleted', photo_urls: [] });
  tx.delete('carRecords', car.id);
  return {};
};

export const changeBlockedDates: Handler<'changeBlockedDates'> = async (tx, owner, input) => {
  const car = await loadOwnCar(tx, owner.id, input.car_id);
  const unblockedCar = { ...car, blocked_dates: [] };
  for (const date of input.block) {
    const refusal = findDateRefusal(unblockedCar, { start_date: date, end_date: date }, tx.nowMs);
    if (refusal) throw refusal;
  }
  const keptDates = car.blocked_dates.filter((date) => !input.unblock.includes(date));
  saveCar(tx, owner, {
    ...car,
    blocked_dates: [...new Set([...keptDates, ...input.block])].sort(),
  });
  return {};
};
