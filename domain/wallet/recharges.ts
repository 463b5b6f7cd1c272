import { z } from 'zod/v3';
import { currencySchema } from '../money/currencies';
import { listAmountPresets } from '../money/roundAmounts';
import { normalizeDigits } from '../text/normalizeDigits';
import { RECHARGE_KINDS, type Recharge } from './documents';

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

export function isAmountOffered({ amounts }: Product, amount: number): boolean {
  return amounts.type === 'fixed'
    ? amounts.values.includes(amount)
    : amount >= amounts.min && amount <= amounts.max;
}

export function listProductPresets(product: Product): number[] {
  if (product.amounts.type === 'fixed') return product.amounts.values;
  const divisor = product.kind === 'airtime' ? AIRTIME_PRESET_DIVISOR : 1;
  return listAmountPresets(product.currency)
    .map((amount) => amount / divisor)
    .filter((amount) => isAmountOffered(product, amount));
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
