import { foldText } from '../text/foldText';

export function splitNameWords(name: string): string[] {
  return foldText(name).split(' ').filter(Boolean);
}

/**
 * Firestore has no substring search, so a profile stores every prefix of each word. They form a map
 * because a query allows many equality filters but only one `array-contains`.
 */
export function buildNamePrefixes(name: string): Record<string, true> {
  const prefixes = splitNameWords(name).flatMap((word) => {
    const characters = [...word];
    return characters.map((_, index) => characters.slice(0, index + 1).join(''));
  });
  return Object.fromEntries(prefixes.map((prefix) => [prefix, true]));
}
