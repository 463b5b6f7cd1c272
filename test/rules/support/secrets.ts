import { GENDERS } from '@ayari/domain/accounts/documents';
import type { DocumentData } from 'firebase-admin/firestore';

import type { StoredDocuments } from '../../support/checkpoint';

/** A private value, and the users who may see it. */
interface Secret {
  kind: string;
  readerIds: string[];
  pattern: RegExp;
}

/** Every string value and key, at any depth. */
function listTexts(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  if (typeof value !== 'object' || value === null || value instanceof Uint8Array) return [];
  return Object.entries(value).flatMap(([key, child]) => [key, ...listTexts(child)]);
}

function createSecret(kind: string, pattern: string, readerIds: string[]): Secret {
  return { kind, readerIds, pattern: new RegExp(pattern) };
}

/** Matches the last nine digits, so that a national or spaced form is found too. */
function toPhonePattern(phone: string): string {
  return [...phone.slice(-9)].join('\\W?');
}

/** Derives the secrets from their source documents, and their readers from the state of each trip. */
function listSecrets(documents: StoredDocuments): Secret[] {
  const listCollection = (name: string): DocumentData[] =>
    [...documents].flatMap(([path, fields]) =>
      fields && path.startsWith(`${name}/`) ? [fields] : [],
    );

  const listPassengerIds = (rideId: string) =>
    listCollection('bookings')
      .filter(
        ({ ride_id, status }) => ride_id === rideId && ['accepted', 'completed'].includes(status),
      )
      .map(({ passenger_id }) => passenger_id);
  const listBorrowerIds = (carId: string) =>
    listCollection('rentals')
      .filter(({ car_id, status }) => car_id === carId && ['approved', 'active'].includes(status))
      .map(({ borrower_id }) => borrower_id);

  const vehicles = [
    ...listCollection('rideManifests').map(({ id, plate, driver_id }) => ({
      plate,
      readerIds: [driver_id, ...listPassengerIds(id)],
    })),
    ...listCollection('carRecords').map(({ id, plate, owner_id }) => ({
      plate,
      readerIds: [owner_id, ...listBorrowerIds(id)],
    })),
  ];
  const listPlateReaderIds = (plate: string) =>
    vehicles.filter((vehicle) => vehicle.plate === plate).flatMap(({ readerIds }) => readerIds);

  const users = listCollection('users').filter(({ deleted_at }) => !deleted_at);
  return [
    ...[...new Set(vehicles.map(({ plate }) => plate))].map((plate) =>
      createSecret('plate', plate, listPlateReaderIds(plate)),
    ),
    ...users.map(({ id, phone }) => createSecret('phone', toPhonePattern(phone), [id])),
    ...listCollection('trustedContacts').flatMap(({ id, contacts }) =>
      contacts.map(({ name, phone }) =>
        createSecret('trusted contact', `^${name}$|${toPhonePattern(phone)}`, [id]),
      ),
    ),
    ...listCollection('tripCards').map(({ boarding_code, passenger_id }) =>
      createSecret('boarding code', `(^| )${boarding_code}($|[ .])`, [passenger_id]),
    ),
  ];
}

/** The kinds of secret that the document at `path` holds and that `readerId` may not see. */
export function listForeignSecrets(
  documents: StoredDocuments,
  path: string,
  readerId: string,
): string[] {
  // Nothing in a gender says whose it is, so it may appear only in the reader's own user document.
  const genderReaderIds = path === `users/${readerId}` ? [readerId] : [];
  const gender = createSecret('gender', `^(gender|${GENDERS.join('|')})$`, genderReaderIds);
  const texts = listTexts(documents.get(path));
  return [gender, ...listSecrets(documents)]
    .filter(
      ({ readerIds, pattern }) =>
        !readerIds.includes(readerId) && texts.some((text) => pattern.test(text)),
    )
    .map(({ kind }) => kind);
}
