/** Letters that Unicode does not decompose, each with the letters that people type for it. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  ɓ: 'b',
  ɗ: 'd',
  ɖ: 'd',
  đ: 'd',
  ð: 'd',
  ɛ: 'e',
  ə: 'e',
  ǝ: 'e',
  ƒ: 'f',
  ɠ: 'g',
  ɣ: 'gh',
  ħ: 'h',
  ı: 'i',
  ɨ: 'i',
  ɩ: 'i',
  ƙ: 'k',
  ł: 'l',
  ŋ: 'ng',
  ɲ: 'ny',
  ɔ: 'o',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ʉ: 'u',
  ʊ: 'u',
  ʋ: 'v',
  ƴ: 'y',
  ʒ: 'z',
  '\u0629': '\u0647', // Arabic teh marbuta to heh
  '\u0649': '\u064a', // Alef maksura to yeh
  '\u06cc': '\u064a', // Farsi yeh to yeh
  '\u06a9': '\u0643', // Keheh to kaf
};

const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
const DIACRITICS = /[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u0640/g;
const APOSTROPHES = /['`\u00b4\u02b9-\u02bf\u2018\u2019]/g;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const SEPARATORS = /[\s!-/:-@[-_{-~\u00a1-\u00bf\u060c\u2010-\u2027]+/g;

/**
 * Returns the form of `text` that searches compare: lower case, without accents or apostrophes,
 * and with one space between words. "N’Djaména" becomes "ndjamena".
 */
export function foldText(text: string): string {
  return text
    .replace(APOSTROPHES, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(SEPARATORS, ' ')
    .trim();
}
