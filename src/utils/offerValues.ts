import type { User } from '@ayari/domain/accounts/documents';
import { getCountryCurrency, type Currency } from '@ayari/domain/money/currencies';
import { formatAmountInput } from '@ayari/domain/money/formatAmount';
import { parseAmount } from '@ayari/domain/money/parseAmount';
import type { RideDraft, StopDraft } from '@ayari/domain/rides/contract';
import { suggestLegPrices } from '@ayari/domain/rides/pricing';
import { getStop, listRideCurrencies } from '@ayari/domain/rides/route';
import { getTown } from '@ayari/domain/towns/towns';
import type { OfferValues } from '../types/offer';

const DEFAULT_SEAT_COUNT = 3;

export function createStop(townId: string): StopDraft {
  return { town_id: townId, offset_minutes: null, meeting_point: '' };
}

export function createBlankOffer(user: User, car: Pick<OfferValues, 'car' | 'plate'>): OfferValues {
  return {
    ...car,
    stops: [createStop(user.home_town_id), createStop('')],
    date: '',
    time: '',
    seats_total: DEFAULT_SEAT_COUNT,
    priceText: '',
    isSoldByLeg: false,
    legPriceTexts: [null],
    currency: getCountryCurrency(getTown(user.home_town_id).country),
    women_only: false,
    instant_booking: false,
    notes: '',
    isRepeated: false,
    repeat: { weekdays: [], until_date: '' },
  };
}

export function toOfferValues({ price_per_seat, leg_prices, ...draft }: RideDraft): OfferValues {
  const formatPrice = (price: number) => formatAmountInput(price, draft.currency);
  return {
    ...draft,
    priceText: formatPrice(price_per_seat),
    isSoldByLeg: leg_prices !== null,
    legPriceTexts: leg_prices?.map(formatPrice) ?? draft.stops.slice(1).map(() => null),
    isRepeated: false,
    repeat: { weekdays: [], until_date: '' },
  };
}

/** The town ids of the route, or `null` while either end is missing. */
export function findRouteTownIds({ stops }: Pick<OfferValues, 'stops'>): string[] | null {
  const townIds = stops.map((stop) => stop.town_id);
  return townIds.includes('') ? null : townIds;
}

/** Each leg's price as typed, or else as suggested; empty while there is nothing to suggest from. */
export function listLegPriceTexts(values: OfferValues): string[] {
  const { currency } = values;
  const townIds = findRouteTownIds(values);
  const price = parseAmount(values.priceText, currency);
  const suggestedPrices =
    townIds && price.ok ? suggestLegPrices(townIds, price.value, currency) : [];
  const suggestedTexts = suggestedPrices.map((amount) => formatAmountInput(amount, currency));
  return values.stops
    .slice(1)
    .map((_, index) => values.legPriceTexts[index] ?? suggestedTexts[index] ?? '');
}

/** The origin's currency, unless the driver has already chosen or priced in another of the route. */
export function getRouteCurrency(values: OfferValues, stops: StopDraft[]): Currency {
  const currencies = listRideCurrencies(stops.map((stop) => stop.town_id).filter(Boolean));
  const hasSameOrigin = getStop(stops, 0).town_id === getStop(values.stops, 0).town_id;
  const isRetained =
    currencies.includes(values.currency) && (hasSameOrigin || values.priceText !== '');
  return isRetained ? values.currency : (currencies[0] ?? values.currency);
}

/** The typed prices of the legs that `stops` still has. */
export function remapLegPriceTexts(values: OfferValues, stops: StopDraft[]): (string | null)[] {
  const listLegKeys = (route: StopDraft[]) =>
    route.slice(1).map((stop, index) => `${getStop(route, index).town_id}_${stop.town_id}`);
  const previousKeys = listLegKeys(values.stops);
  return listLegKeys(stops).map((key) => values.legPriceTexts[previousKeys.indexOf(key)] ?? null);
}

/** A draft or an old ride can predate a change of gender, after which the switch is hidden. */
export function restrictWomenOnly(values: OfferValues, user: User): OfferValues {
  return { ...values, women_only: values.women_only && user.gender === 'female' };
}
