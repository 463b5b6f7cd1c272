import type { CountryCode } from '../places/countries';
import { foldText } from '../text/foldText';
import generatedIndex from './nameIndex.generated.json';
import { INTEGER_RADIX } from './towns';

export interface NameEntry {
  /** A folded name without spaces. */
  key: string;
  townIndex: number;
  /** False for an alternate name, and for a name's later words ("harcourt"). */
  isPrimary: boolean;
}

export const MIN_SECONDARY_KEY_LENGTH = 3;
export const PRIMARY_SEPARATOR = '=';
export const SECONDARY_SEPARATOR = '~';

// One string for each initial letter, so a search parses only the few that it needs. Rows are
// sorted and front-coded: a digit counting the characters shared with the previous key, the rest
// of the key, a separator and the town index. scripts/towns/buildNameIndex.ts writes them.
const TABLES_BY_INITIAL: Record<string, string> = generatedIndex.entriesByInitial;

const COUNTRY_CODE_LENGTH = 2;
export const TOWN_COUNT = generatedIndex.townCountries.length / COUNTRY_CODE_LENGTH;

const entriesByInitial = new Map<string, NameEntry[]>();

const ABBREVIATIONS = new Map([
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['pt', 'port'],
  ['st', 'saint'],
]);

/** Folds a name or a query into words, which joined together form a key. */
export function splitNameWords(text: string): string[] {
  const words = foldText(text).split(' ');
  // The last word may be unfinished: "st" alone is the start of Stellenbosch.
  return words.map((word, index) =>
    index < words.length - 1 ? (ABBREVIATIONS.get(word) ?? word) : word,
  );
}

function parseEntries(table: string): NameEntry[] {
  let key = '';
  return table.split(' ').map((row) => {
    const isPrimary = row.includes(PRIMARY_SEPARATOR);
    const separatorIndex = row.indexOf(isPrimary ? PRIMARY_SEPARATOR : SECONDARY_SEPARATOR);
    key = key.slice(0, Number(row[0])) + row.slice(1, separatorIndex);
    return { key, townIndex: parseInt(row.slice(separatorIndex + 1), INTEGER_RADIX), isPrimary };
  });
}

/** The entries whose key starts with the letter `initial`, sorted by key. */
export function listNameEntries(initial: string): NameEntry[] {
  const table = TABLES_BY_INITIAL[initial];
  if (table === undefined) return [];
  const entries = entriesByInitial.get(initial) ?? parseEntries(table);
  entriesByInitial.set(initial, entries);
  return entries;
}

/** Answers without parsing the town's row, which a search cannot afford for every match. */
export function isTownInCountry(townIndex: number, country: CountryCode): boolean {
  return generatedIndex.townCountries.startsWith(country, townIndex * COUNTRY_CODE_LENGTH);
}
