import { getCountryCurrency, getCurrencyDefinition } from '@ayari/domain/money/currencies';
import type { CountryCode } from '@ayari/domain/places/countries';
import { RECHARGE_KINDS, type RechargeKind } from '@ayari/domain/wallet/documents';

import type { ProviderProduct } from '../../functions/src/wallet/providers';

type ProductNames = Record<RechargeKind, string[]>;

const PRODUCT_NAMES: Partial<Record<CountryCode, ProductNames>> = {
  NG: {
    airtime: ['MTN', 'Airtel', 'Glo', '9mobile'],
    electricity: ['Ikeja Electric', 'Eko Electricity', 'Abuja Electricity'],
  },
  KE: { airtime: ['Safaricom', 'Airtel', 'Telkom'], electricity: ['Kenya Power'] },
  GH: { airtime: ['MTN', 'Telecel', 'AT'], electricity: ['ECG', 'NEDCo'] },
  ZA: { airtime: ['Vodacom', 'MTN', 'Cell C', 'Telkom'], electricity: ['Eskom', 'City Power'] },
  SN: { airtime: ['Orange', 'Yas', 'Expresso'], electricity: ['Senelec Woyofal'] },
  TZ: { airtime: ['Vodacom', 'Airtel', 'Yas'], electricity: ['TANESCO LUKU'] },
};

const DEFAULT_PRODUCT_NAMES: ProductNames = { airtime: ['Sample Mobile'], electricity: [] };
const FIXED_AMOUNT_NAMES = ['9mobile', 'Telkom', 'Expresso'];

/** `baseAmount` is in major units. */
function getAmounts(
  kind: RechargeKind,
  name: string,
  baseAmount: number,
): ProviderProduct['amounts'] {
  const toAmount = (percent: number) => String((baseAmount * percent) / 100);
  if (FIXED_AMOUNT_NAMES.includes(name))
    return { type: 'fixed', values: [10, 20, 50, 100].map(toAmount) };
  return kind === 'airtime'
    ? { type: 'range', min: toAmount(5), max: toAmount(5000) }
    : { type: 'range', min: toAmount(100), max: toAmount(20_000) };
}

export function listLocalProducts(country: CountryCode): ProviderProduct[] {
  const names = PRODUCT_NAMES[country] ?? DEFAULT_PRODUCT_NAMES;
  const currency = getCountryCurrency(country);
  return RECHARGE_KINDS.flatMap((kind) =>
    names[kind].map((name) => ({
      code: `${country} ${name}`.toLowerCase().replaceAll(' ', '-'),
      name,
      kind,
      currency,
      amounts: getAmounts(kind, name, getCurrencyDefinition(currency).firstPreset),
    })),
  );
}
