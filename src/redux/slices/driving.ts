import type { OfferValues } from '../../types/offer';
import { defineStoredValue } from '../storedValues';

export interface PendingBoardingCode {
  bookingId: string;
  passengerName: string;
  code: string;
}

export const offerDraft = defineStoredValue<OfferValues | null>('offerDraft', null);

export const lastOfferedCar = defineStoredValue<Pick<OfferValues, 'car' | 'plate'>>(
  'lastOfferedCar',
  { car: { description: '', colour: '' }, plate: '' },
);

/** Codes entered without a connection, oldest first, and at most one per booking. */
export const pendingBoardingCodes = defineStoredValue<PendingBoardingCode[]>(
  'pendingBoardingCodes',
  [],
);
