import type { CollectionName, Collections } from '@ayari/domain/collections';

import { SAMPLE_PEOPLE } from '../../../dev/samples/people';
import type { ServerHelpers } from '../../support/serverHelpers';

/** Finds the sample documents that the tour opens, and creates its suspended user. */
export async function loadTourData(server: ServerHelpers) {
  async function getFirst<Name extends CollectionName>(
    name: Name,
    filters: Partial<Collections[Name]>,
  ) {
    const [document] = await server.listDocuments(name, filters);
    if (!document) throw new Error(`No sample in ${name} matches ${JSON.stringify(filters)}.`);
    return document;
  }

  const amina = await getFirst('users', { phone: SAMPLE_PEOPLE.amina.phone });
  const tunde = await getFirst('users', { phone: SAMPLE_PEOPLE.tunde.phone });
  const booking = await getFirst('bookings', { passenger_id: amina.id, status: 'accepted' });
  return {
    amina,
    tunde,
    suspendedUser: await server.createUser({
      status: 'suspended',
      suspension_reason: 'Two passengers reported unsafe driving.',
    }),
    booking,
    pastBooking: await getFirst('bookings', { passenger_id: amina.id, status: 'completed' }),
    openRide: await getFirst('rides', { currency: 'NGN', instant_booking: true }),
    ownCar: await getFirst('cars', { owner_id: amina.id }),
    otherCar: await getFirst('cars', { model: 'Corolla' }),
    rentalRequest: await getFirst('rentals', { owner_id: amina.id, status: 'requested' }),
    approvedRental: await getFirst('rentals', { owner_id: tunde.id, status: 'approved' }),
    pastRental: await getFirst('rentals', { borrower_id: amina.id, status: 'returned' }),
    group: await getFirst('conversations', { kind: 'group' }),
    electricity: await getFirst('recharges', { user_id: amina.id, kind: 'electricity' }),
  };
}

export type TourData = Awaited<ReturnType<typeof loadTourData>>;
