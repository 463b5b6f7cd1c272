import { Refusal } from '@ayari/domain/errors';
import { currencySchema, getCurrencyDecimals, type Currency } from '@ayari/domain/money/currencies';
import { fromDecimalAmount } from '@ayari/domain/money/decimalAmount';
import type { CountryCode } from '@ayari/domain/places/countries';
import type { Product } from '@ayari/domain/wallet/recharges';
import type { RechargeKind } from '@ayari/domain/wallet/documents';
import type { Handler } from '../core/handler';
import { requirePort, type Server } from '../core/server';
import { queryProvider } from './callProvider';
import type { DecimalAmount, ProviderProduct } from './providers';

function roundDownAmount(decimal: DecimalAmount, currency: Currency): number | null {
  const [integer, fraction = ''] = decimal.split('.');
  return fromDecimalAmount(
    `${integer}.${fraction.slice(0, getCurrencyDecimals(currency))}0`,
    currency,
  );
}

function roundUpAmount(decimal: DecimalAmount, currency: Currency): number | null {
  const lowerAmount = roundDownAmount(decimal, currency);
  return lowerAmount === null ? null : (fromDecimalAmount(decimal, currency) ?? lowerAmount + 1);
}

/** Keeps the amounts that are whole minor units. Returns `null` if there are none. */
function toProductAmounts(
  amounts: ProviderProduct['amounts'],
  currency: Currency,
): Product['amounts'] | null {
  if (amounts.type === 'fixed') {
    const values = amounts.values.flatMap((value) => fromDecimalAmount(value, currency) ?? []);
    return values.length > 0 ? { type: 'fixed', values } : null;
  }
  const min = roundUpAmount(amounts.min, currency);
  const max = roundDownAmount(amounts.max, currency);
  return min !== null && max !== null && min <= max ? { type: 'range', min, max } : null;
}

function toProduct({ code, name, kind, ...priced }: ProviderProduct): Product | null {
  const currency = currencySchema.safeParse(priced.currency).data;
  const amounts = currency && toProductAmounts(priced.amounts, currency);
  return currency && amounts ? { code, name, kind, currency, amounts } : null;
}

async function fetchProducts(server: Server, country: CountryCode): Promise<Product[]> {
  const provider = requirePort(server, 'rechargeProvider');
  const products = await queryProvider(() => provider.listProducts(country));
  return products.flatMap((product) => toProduct(product) ?? []);
}

export async function fetchProduct(
  server: Server,
  country: CountryCode,
  kind: RechargeKind,
  code: string,
): Promise<Product> {
  const products = await fetchProducts(server, country);
  const product = products.find((candidate) => candidate.kind === kind && candidate.code === code);
  if (!product) throw new Refusal('unknown_product');
  return product;
}

export const listRechargeProducts: Handler<'listRechargeProducts'> = async (
  server,
  _actor,
  { country },
) => ({
  products: await fetchProducts(server, country),
});
