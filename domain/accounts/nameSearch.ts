import { foldText } from '../text/foldText';

export function splitNameWords(name: string): string[] {
  return foldText(name).split(' ').filter(Boolean);
}

/** Firestore has no substring search, so a profile stores every prefix of each word. */
export function listNamePrefixes(name: string): string[] {
  const prefixes = splitNameWords(name).flatMap((word) => {
    const characters = [...word];
    return characters.map((_, index) => characters.slice(0, index + 1).join(''));
  });
  return [...new Set(prefixes)];
}
