import { LANGUAGES, type Language } from '../languages';
import { getCallingCode } from '../phones/formatPhone';
import { foldText } from '../text/foldText';
import { toAsciiDigits } from '../text/normalizeDigits';
import { COUNTRY_CODES, getCountryName, type CountryCode } from './countries';

const OTHER_NAMES: Partial<Record<CountryCode, string[]>> = {
  CD: [
    'DRC',
    'RDC',
    'Congo-Kinshasa',
    'Democratic Republic of the Congo',
    'République démocratique du Congo',
  ],
  CF: ['CAR', 'RCA', 'Centrafrique'],
  CI: ['Ivory Coast', 'Côte d Ivoire'],
  DZ: ['الجزائر'],
  EG: ['مصر'],
  GM: ['The Gambia'],
  LY: ['ليبيا'],
  MA: ['المغرب'],
  MR: ['موريتانيا'],
  MZ: ['Moçambique'],
  SD: ['السودان'],
  SZ: ['Swaziland'],
  TN: ['تونس'],
  ZA: ['RSA', 'Mzansi'],
};

function matchesQuery(country: CountryCode, query: string): boolean {
  const names = LANGUAGES.map((language) => getCountryName(country, language));
  const terms = [...names, ...(OTHER_NAMES[country] ?? []), getCallingCode(country)];
  return terms.some((term) => ` ${foldText(term)}`.includes(` ${query}`));
}

/**
 * Countries with a word or calling code that starts with `text`, in any language. Those whose name
 * in `language` starts with `text` come first; the order is otherwise alphabetical.
 */
export function searchCountries(text: string, language: Language): CountryCode[] {
  const query = foldText(toAsciiDigits(text)).replace(/^00/, '');
  return COUNTRY_CODES.filter((country) => matchesQuery(country, query))
    .map((country) => {
      const name = foldText(getCountryName(country, language));
      return { country, name, rank: name.startsWith(query) ? 0 : 1 };
    })
    .sort((first, second) => first.rank - second.rank || (first.name < second.name ? -1 : 1))
    .map(({ country }) => country);
}
