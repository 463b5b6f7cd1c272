import { z } from 'zod/v3';
import type { Language } from '../languages';

/** ISO 3166-1 alpha-2 codes of the 54 African countries. */
// prettier-ignore
export const COUNTRY_CODES = [
  'AO', 'BF', 'BI', 'BJ', 'BW', 'CD', 'CF', 'CG', 'CI', 'CM', 'CV', 'DJ', 'DZ', 'EG',
  'ER', 'ET', 'GA', 'GH', 'GM', 'GN', 'GQ', 'GW', 'KE', 'KM', 'LR', 'LS', 'LY', 'MA',
  'MG', 'ML', 'MR', 'MU', 'MW', 'MZ', 'NA', 'NE', 'NG', 'RW', 'SC', 'SD', 'SL', 'SN',
  'SO', 'SS', 'ST', 'SZ', 'TD', 'TG', 'TN', 'TZ', 'UG', 'ZA', 'ZM', 'ZW',
] as const;

export type CountryCode = (typeof COUNTRY_CODES)[number];

export const countryCodeSchema = z.enum(COUNTRY_CODES);

/** Adapted from Unicode CLDR. Bundled because Hermes has no Intl.DisplayNames. */
const COUNTRY_NAMES: Record<CountryCode, Record<Language, string>> = {
  AO: { en: 'Angola', fr: 'Angola', sw: 'Angola' },
  BF: { en: 'Burkina Faso', fr: 'Burkina Faso', sw: 'Burkina Faso' },
  BI: { en: 'Burundi', fr: 'Burundi', sw: 'Burundi' },
  BJ: { en: 'Benin', fr: 'Bénin', sw: 'Benin' },
  BW: { en: 'Botswana', fr: 'Botswana', sw: 'Botswana' },
  CD: { en: 'DR Congo', fr: 'RD Congo', sw: 'Jamhuri ya Kidemokrasia ya Kongo' },
  CF: {
    en: 'Central African Republic',
    fr: 'République centrafricaine',
    sw: 'Jamhuri ya Afrika ya Kati',
  },
  CG: { en: 'Congo-Brazzaville', fr: 'Congo-Brazzaville', sw: 'Kongo-Brazzaville' },
  CI: { en: 'Côte d’Ivoire', fr: 'Côte d’Ivoire', sw: 'Cote d’Ivoire' },
  CM: { en: 'Cameroon', fr: 'Cameroun', sw: 'Kameruni' },
  CV: { en: 'Cape Verde', fr: 'Cap-Vert', sw: 'Cabo Verde' },
  DJ: { en: 'Djibouti', fr: 'Djibouti', sw: 'Jibuti' },
  DZ: { en: 'Algeria', fr: 'Algérie', sw: 'Aljeria' },
  EG: { en: 'Egypt', fr: 'Égypte', sw: 'Misri' },
  ER: { en: 'Eritrea', fr: 'Érythrée', sw: 'Eritrea' },
  ET: { en: 'Ethiopia', fr: 'Éthiopie', sw: 'Ethiopia' },
  GA: { en: 'Gabon', fr: 'Gabon', sw: 'Gabon' },
  GH: { en: 'Ghana', fr: 'Ghana', sw: 'Ghana' },
  GM: { en: 'Gambia', fr: 'Gambie', sw: 'Gambia' },
  GN: { en: 'Guinea', fr: 'Guinée', sw: 'Guinea' },
  GQ: { en: 'Equatorial Guinea', fr: 'Guinée équatoriale', sw: 'Guinea ya Ikweta' },
  GW: { en: 'Guinea-Bissau', fr: 'Guinée-Bissau', sw: 'Guinea-Bissau' },
  KE: { en: 'Kenya', fr: 'Kenya', sw: 'Kenya' },
  KM: { en: 'Comoros', fr: 'Comores', sw: 'Komoro' },
  LR: { en: 'Liberia', fr: 'Liberia', sw: 'Liberia' },
  LS: { en: 'Lesotho', fr: 'Lesotho', sw: 'Lesoto' },
  LY: { en: 'Libya', fr: 'Libye', sw: 'Libya' },
  MA: { en: 'Morocco', fr: 'Maroc', sw: 'Moroko' },
  MG: { en: 'Madagascar', fr: 'Madagascar', sw: 'Madagaska' },
  ML: { en: 'Mali', fr: 'Mali', sw: 'Mali' },
  MR: { en: 'Mauritania', fr: 'Mauritanie', sw: 'Moritania' },
  MU: { en: 'Mauritius', fr: 'Maurice', sw: 'Morisi' },
  MW: { en: 'Malawi', fr: 'Malawi', sw: 'Malawi' },
  MZ: { en: 'Mozambique', fr: 'Mozambique', sw: 'Msumbiji' },
  NA: { en: 'Namibia', fr: 'Namibie', sw: 'Namibia' },
  NE: { en: 'Niger', fr: 'Niger', sw: 'Niger' },
  NG: { en: 'Nigeria', fr: 'Nigeria', sw: 'Nigeria' },
  RW: { en: 'Rwanda', fr: 'Rwanda', sw: 'Rwanda' },
  SC: { en: 'Seychelles', fr: 'Seychelles', sw: 'Ushelisheli' },
  SD: { en: 'Sudan', fr: 'Soudan', sw: 'Sudan' },
  SL: { en: 'Sierra Leone', fr: 'Sierra Leone', sw: 'Siera Leoni' },
  SN: { en: 'Senegal', fr: 'Sénégal', sw: 'Senegali' },
  SO: { en: 'Somalia', fr: 'Somalie', sw: 'Somalia' },
  SS: { en: 'South Sudan', fr: 'Soudan du Sud', sw: 'Sudan Kusini' },
  ST: { en: 'São Tomé and Príncipe', fr: 'Sao Tomé-et-Principe', sw: 'Sao Tome na Principe' },
  SZ: { en: 'Eswatini', fr: 'Eswatini', sw: 'Eswatini' },
  TD: { en: 'Chad', fr: 'Tchad', sw: 'Chad' },
  TG: { en: 'Togo', fr: 'Togo', sw: 'Togo' },
  TN: { en: 'Tunisia', fr: 'Tunisie', sw: 'Tunisia' },
  TZ: { en: 'Tanzania', fr: 'Tanzanie', sw: 'Tanzania' },
  UG: { en: 'Uganda', fr: 'Ouganda', sw: 'Uganda' },
  ZA: { en: 'South Africa', fr: 'Afrique du Sud', sw: 'Afrika Kusini' },
  ZM: { en: 'Zambia', fr: 'Zambie', sw: 'Zambia' },
  ZW: { en: 'Zimbabwe', fr: 'Zimbabwe', sw: 'Zimbabwe' },
};

export function isCountryCode(value: unknown): value is CountryCode {
  return COUNTRY_CODES.some((country) => country === value);
}

export function getCountryName(country: CountryCode, language: Language): string {
  return COUNTRY_NAMES[country][language];
}
