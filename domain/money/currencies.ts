import { z } from 'zod/v3';
import type { CountryCode } from '../places/countries';

// prettier-ignore
export const CURRENCIES = [
  'AOA', 'BIF', 'BWP', 'CDF', 'CVE', 'DJF', 'DZD', 'EGP', 'ERN', 'ETB', 'GHS', 'GMD',
  'GNF', 'KES', 'KMF', 'LRD', 'LSL', 'LYD', 'MAD', 'MGA', 'MRU', 'MUR', 'MWK', 'MZN',
  'NAD', 'NGN', 'RWF', 'SCR', 'SDG', 'SLE', 'SOS', 'SSP', 'STN', 'SZL', 'TND', 'TZS',
  'UGX', 'USD', 'XAF', 'XOF', 'ZAR', 'ZMW',
] as const;

export type Currency = (typeof CURRENCIES)[number];

export const currencySchema = z.enum(CURRENCIES);

interface CurrencyDefinition {
  /**
   * Decimal places between the stored minor unit and the major unit. This is 0 for most currencies,
   * unlike ISO 4217: counted in kobo, the seat limit of 100,000 minor units would be only ₦1,000.
   */
  decimals: 0 | 2 | 3;
  symbol: string;
  /** The smallest amount preset, in major units: 1, 2 or 5 times a power of ten. */
  firstPreset: number;
  /** Other labels that users type beside an amount: lowercase, singular, without dots. */
  aliases: readonly string[];
}

const DEFINITIONS: Record<Currency, CurrencyDefinition> = {
  AOA: { decimals: 0, symbol: 'Kz', firstPreset: 1000, aliases: ['kwanza', 'kzs'] },
  BIF: { decimals: 0, symbol: 'FBu', firstPreset: 5000, aliases: ['f', 'fr', 'franc'] },
  BWP: { decimals: 2, symbol: 'P', firstPreset: 20, aliases: ['pula'] },
  CDF: { decimals: 0, symbol: 'FC', firstPreset: 5000, aliases: ['f', 'fr', 'franc'] },
  CVE: { decimals: 0, symbol: 'Esc', firstPreset: 200, aliases: ['escudo'] },
  DJF: { decimals: 0, symbol: 'Fdj', firstPreset: 500, aliases: ['f', 'fr', 'franc'] },
  DZD: { decimals: 0, symbol: 'DA', firstPreset: 200, aliases: ['dinar', 'دج'] },
  EGP: { decimals: 0, symbol: 'E£', firstPreset: 50, aliases: ['£', 'le', 'pound', 'جم', 'جنيه'] },
  ERN: { decimals: 2, symbol: 'Nfk', firstPreset: 20, aliases: ['nakfa'] },
  ETB: { decimals: 0, symbol: 'Br', firstPreset: 100, aliases: ['birr', 'ብር'] },
  GHS: {
    decimals: 2,
    symbol: 'GH₵',
    firstPreset: 10,
    aliases: ['₵', '¢', 'gh¢', 'ghc', 'gh', 'cedi'],
  },
  GMD: { decimals: 0, symbol: 'D', firstPreset: 100, aliases: ['dalasi'] },
  GNF: { decimals: 0, symbol: 'FG', firstPreset: 10000, aliases: ['f', 'fr', 'franc'] },
  KES: {
    decimals: 0,
    symbol: 'KSh',
    firstPreset: 100,
    aliases: ['sh', 'shilling', 'shilingi', 'bob'],
  },
  KMF: { decimals: 0, symbol: 'FC', firstPreset: 500, aliases: ['cf', 'f', 'fr', 'franc'] },
  LRD: { decimals: 0, symbol: 'L$', firstPreset: 200, aliases: ['ld'] },
  LSL: { decimals: 0, symbol: 'M', firstPreset: 20, aliases: ['l', 'loti', 'maloti'] },
  LYD: { decimals: 3, symbol: 'LD', firstPreset: 5, aliases: ['dinar', 'دل'] },
  MAD: { decimals: 2, symbol: 'DH', firstPreset: 10, aliases: ['dirham', 'دم', 'درهم'] },
  MGA: { decimals: 0, symbol: 'Ar', firstPreset: 5000, aliases: ['ariary'] },
  MRU: { decimals: 0, symbol: 'UM', firstPreset: 50, aliases: ['ouguiya'] },
  MUR: { decimals: 0, symbol: 'Rs', firstPreset: 50, aliases: ['rupee', 'roupie'] },
  MWK: { decimals: 0, symbol: 'MK', firstPreset: 2000, aliases: ['k', 'kwacha'] },
  MZN: { decimals: 0, symbol: 'MT', firstPreset: 100, aliases: ['mtn', 'metical', 'meticais'] },
  NAD: { decimals: 0, symbol: 'N$', firstPreset: 20, aliases: ['$', 'dollar'] },
  NGN: { decimals: 0, symbol: '₦', firstPreset: 1000, aliases: ['n', '#', 'naira'] },
  RWF: { decimals: 0, symbol: 'FRw', firstPreset: 1000, aliases: ['rf', 'f', 'fr', 'franc'] },
  SCR: { decimals: 2, symbol: 'SR', firstPreset: 20, aliases: ['rs', 'rupee', 'roupie'] },
  SDG: { decimals: 0, symbol: 'SDG', firstPreset: 2000, aliases: ['pound', 'جس', 'جنيه'] },
  SLE: { decimals: 0, symbol: 'Le', firstPreset: 20, aliases: ['nle', 'leone'] },
  SOS: { decimals: 0, symbol: 'SoSh', firstPreset: 1000, aliases: ['sh', 'shso', 'shilling'] },
  SSP: { decimals: 0, symbol: 'SSP', firstPreset: 5000, aliases: ['pound'] },
  STN: { decimals: 0, symbol: 'Db', firstPreset: 20, aliases: ['dobra'] },
  SZL: { decimals: 0, symbol: 'E', firstPreset: 20, aliases: ['lilangeni', 'emalangeni'] },
  TND: { decimals: 3, symbol: 'DT', firstPreset: 5, aliases: ['d', 'dinar', 'دت'] },
  TZS: { decimals: 0, symbol: 'TSh', firstPreset: 2000, aliases: ['sh', 'shilling', 'shilingi'] },
  UGX: { decimals: 0, symbol: 'USh', firstPreset: 5000, aliases: ['sh', 'shilling', 'shilingi'] },
  USD: { decimals: 2, symbol: 'US$', firstPreset: 1, aliases: ['$', 'dollar'] },
  XAF: { decimals: 0, symbol: 'FCFA', firstPreset: 1000, aliases: ['cfa', 'f', 'fr', 'franc'] },
  XOF: { decimals: 0, symbol: 'FCFA', firstPreset: 1000, aliases: ['cfa', 'f', 'fr', 'franc'] },
  ZAR: { decimals: 0, symbol: 'R', firstPreset: 20, aliases: ['rand'] },
  ZMW: { decimals: 0, symbol: 'K', firstPreset: 20, aliases: ['zk', 'kwacha'] },
};

// prettier-ignore
const COUNTRY_CURRENCIES: Record<CountryCode, Currency> = {
  AO: 'AOA', BF: 'XOF', BI: 'BIF', BJ: 'XOF', BW: 'BWP', CD: 'CDF', CF: 'XAF', CG: 'XAF',
  CI: 'XOF', CM: 'XAF', CV: 'CVE', DJ: 'DJF', DZ: 'DZD', EG: 'EGP', ER: 'ERN', ET: 'ETB',
  GA: 'XAF', GH: 'GHS', GM: 'GMD', GN: 'GNF', GQ: 'XAF', GW: 'XOF', KE: 'KES', KM: 'KMF',
  LR: 'LRD', LS: 'LSL', LY: 'LYD', MA: 'MAD', MG: 'MGA', ML: 'XOF', MR: 'MRU', MU: 'MUR',
  MW: 'MWK', MZ: 'MZN', NA: 'NAD', NE: 'XOF', NG: 'NGN', RW: 'RWF', SC: 'SCR', SD: 'SDG',
  SL: 'SLE', SN: 'XOF', SO: 'SOS', SS: 'SSP', ST: 'STN', SZ: 'SZL', TD: 'XAF', TG: 'XOF',
  TN: 'TND', TZ: 'TZS', UG: 'UGX', ZA: 'ZAR', ZM: 'ZMW', ZW: 'USD',
};

export function getCountryCurrency(country: CountryCode): Currency {
  return COUNTRY_CURRENCIES[country];
}

export function getCurrencyDefinition(currency: Currency): CurrencyDefinition {
  return DEFINITIONS[currency];
}

export function getCurrencyDecimals(currency: Currency): number {
  return DEFINITIONS[currency].decimals;
}

export function getCurrencySymbol(currency: Currency): string {
  return DEFINITIONS[currency].symbol;
}

export function getMinorUnitsPerMajor(currency: Currency): number {
  return 10 ** getCurrencyDecimals(currency);
}
