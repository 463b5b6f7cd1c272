import { foldText } from '@ayari/domain/text/foldText';
import {
  MIN_SECONDARY_KEY_LENGTH,
  PRIMARY_SEPARATOR,
  SECONDARY_SEPARATOR,
  splitNameWords,
  type NameEntry,
} from '@ayari/domain/towns/nameIndex';
import { INTEGER_RADIX } from '@ayari/domain/towns/towns';
import type { SourceTown } from './sourceTowns';

const LATIN_ARABIC_OR_ETHIOPIC_KEY = /^([a-z0-9]+|[\u0621-\u064a]+|[\u1200-\u135a]+)$/;
/** GeoNames writes machine transliterations in lower case, and airport codes in upper case. */
const TRANSLITERATION_OR_CODE = /^[a-z][^A-Z]*$|^[A-Z]+$/;
const ARABIC_ARTICLE = /^\u0627\u0644/;
const GENERIC_WORDS = new Set(['city', 'town', 'village', 'ville']);
/** The shared length is stored in one decimal digit. */
const MAX_SHARED_LENGTH = 9;

function toKey(name: string): string {
  return splitNameWords(name).join('');
}

function listSecondaryKeys(town: SourceTown): string[] {
  const words = foldText(town.name.replace(/^([MN])['’]/, '$1 ')).split(' ');
  const laterWordKeys = words.slice(1).map((_, index) => words.slice(index + 1).join(''));
  const alternateKeys = town.alternateNames
    .filter((name) => !TRANSLITERATION_OR_CODE.test(name))
    .map(toKey)
    .flatMap((key) => [key, key.replace(ARABIC_ARTICLE, '')]);
  return [...laterWordKeys, ...alternateKeys].filter(
    (key) =>
      key.length >= MIN_SECONDARY_KEY_LENGTH &&
      LATIN_ARABIC_OR_ETHIOPIC_KEY.test(key) &&
      !GENERIC_WORDS.has(key),
  );
}

function listEntries(town: SourceTown, townIndex: number): NameEntry[] {
  const primaryKeys = [town.name, ...town.nicknames].map(toKey);
  const keys = new Set([...primaryKeys, ...listSecondaryKeys(town)]);
  return [...keys].map((key) => ({ key, townIndex, isPrimary: primaryKeys.includes(key) }));
}

function serializeEntry({ key, townIndex, isPrimary }: NameEntry, previousKey = ''): string {
  let sharedLength = Math.min(key.length, MAX_SHARED_LENGTH);
  while (!previousKey.startsWith(key.slice(0, sharedLength))) sharedLength--;
  const separator = isPrimary ? PRIMARY_SEPARATOR : SECONDARY_SEPARATOR;
  return `${sharedLength}${key.slice(sharedLength)}${separator}${townIndex.toString(INTEGER_RADIX)}`;
}

function serializeEntries(entries: NameEntry[]): string {
  return entries.map((entry, index) => serializeEntry(entry, entries[index - 1]?.key)).join(' ');
}

/** Returns the tables that domain/towns/nameIndex.ts parses. */
export function buildNameIndex(towns: SourceTown[]) {
  const entries = towns
    .flatMap(listEntries)
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key));
  const initials = new Set(entries.map(({ key }) => key.charAt(0)));
  const entriesByInitial = Object.fromEntries(
    [...initials].map((initial) => [
      initial,
      serializeEntries(entries.filter(({ key }) => key.startsWith(initial))),
    ]),
  );
  return { entriesByInitial, townCountries: towns.map((town) => town.country).join('') };
}
