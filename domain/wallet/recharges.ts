import { z } from 'zod/v3';
import { Refusal } from '../errors';
import { currencySchema, type Currency } from '../money/currencies';
import { listAmountPresets } from '../money/roundAmounts';
import { normalizeDigits } from '../text/normalizeDigits';
import { RECHARGE_KINDS, type Recharge, type RechargeKind } from './documents';

/** A network or a utility. Amounts are in minor units. */
export const productSchema = z.object({
  code: z.string(),
  name: z.string(),
  kind: z.enum(RECHARGE_KINDS),
  currency: currencySchema,
  amounts: z.discriminatedUnion('type', [
    z.object({ type: z.literal('range'), min: z.number(), max: z.number() }),
    z.object({ type: z.literal('fixed'), values: z.array(z.number()) }),
  ]),
});

export type Product = z.output<typeof productSchema>;

/** Airtime is bought in smaller sums than a fare or electricity. */
const AIRTIME_PRESET_DIVISOR = 10;
const RECENT_TARGET_COUNT = 3;

/** Returns `null` if the product is sold for `amount`. */
export function findAmountRefusal({ amounts, currency }: Product, amount: number): Refusal | null {
  if (amounts.type === 'fixed') {
    return amounts.values.includes(amount) ? null : new Refusal('recharge_amount_not_offered');
  }
  if (amount >= amounts.min && amount <= amounts.max) return null;
  return new Refusal('recharge_amount_out_of_range', {
    min_amount: amounts.min,
    max_amount: amounts.max,
    currency,
  });
}

/** `product` is `undefined` until the user has chosen one. */
export function listRechargePresets(
  kind: RechargeKind,
  currency: Currency,
  product: Product | undefined,
): number[] {
  if (product?.amounts.type === 'fixed') return product.amounts.values;
  const divisor = kind === 'airtime' ? AIRTIME_PRESET_DIVISOR : 1;
  return listAmountPresets(currency)
    .map((amount) => amount / divisor)
    .filter((amount) => !product || findAmountRefusal(product, amount) === null);
}

/** Checks the length only: a meter's check digit is unreliable, so the provider's look-up decides. */
export function parseMeterNumber(text: string): string | null {
  const digits = normalizeDigits(text);
  return /^\d{6,20}$/.test(digits) ? digits : null;
}

/** Each token of a sale, in groups of four characters. */
export function listFormattedTokens({ token }: Pick<Recharge, 'token'>): string[] {
  const tokens = token?.split('\n') ?? [];
  return tokens.map((text) => normalizeDigits(text).replace(/(.{4})(?=.)/g, '$1 '));
}

/** The latest recharge of each target that did not fail. `recharges` is ordered newest first. */
export function listRecentTargets(recharges: Recharge[]): Recharge[] {
  return recharges
    .filter(({ status }) => status !== 'failed')
    .filter(({ target }, index, all) => all.findIndex((other) => other.target === target) === index)
    .slice(0, RECENT_TARGET_COUNT);
}
