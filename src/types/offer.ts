import type { RideDraft } from '@ayari/domain/rides/contract';

/** The offer form as typed. A town, date or time that is not chosen yet is an empty string. */
export type OfferValues = Omit<RideDraft, 'price_per_seat' | 'leg_prices'> & {
  priceText: string;
  isSoldByLeg: boolean;
  /** One per leg. `null` follows the suggested price. */
  legPriceTexts: (string | null)[];
  repeat: { weekdays: number[]; until_date: string };
  isRepeated: boolean;
};
