// Subsets Inter to the characters that the app renders and writes it to assets/fonts.
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const SOURCE_DIRECTORY = new URL('.', import.meta.resolve('@expo-google-fonts/inter'));
const OUTPUT_DIRECTORY = new URL('../../assets/fonts/', import.meta.url);

const SOURCE_PATHS = {
  'Inter-Regular.ttf': '400Regular/Inter_400Regular.ttf',
  'Inter-Bold.ttf': '700Bold/Inter_700Bold.ttf',
};

function expandRange(firstCodePoint: number, lastCodePoint: number): string {
  const length = lastCodePoint - firstCodePoint + 1;
  return String.fromCodePoint(...Array.from({ length }, (_, index) => firstCodePoint + index));
}

// The system font renders any character outside this set.
const CHARACTER_SETS = {
  ascii: expandRange(0x20, 0x7e),
  latin1: expandRange(0xa0, 0xff),
  accented: 'ĀāĂăČčĒēĚěĞğĨĩĪīŃńŌōŒœŚśŞşŠšŢţŨũŪūŴŵŸŽžǍǎǏǐǑǒǓǔǸǹḾḿẼẽ',
  african: 'ƁɓƆɔƉɖƊɗƎǝƏəƐɛƑƒƔɣƖɩƗɨƘƙƝɲŊŋƱʊƲʋƳƴɄʉǀǁǂǃ',
  dotted: 'ḌḍḐḑḒḓḤḥḨḩḼḽṄṅṊṋṚṛṢṣṬṭṰṱẒẓẠạẸẹỊịỌọỤụ',
  combiningMarks: '\u0300\u0301\u0302\u0303\u0304\u0308\u030c\u0323\u0327',
  punctuation: '\u2009\u202f‑–—‘’“”ʻʼ•…‹›−≈←→★✓',
  currencies: '₦₵₨€',
};

const SUBSET_OPTIONS = {
  targetFormat: 'sfnt',
  // Kerning, accent composition and positioning, and tabular digits.
  keepFeatures: ['kern', 'ccmp', 'mark', 'mkmk', 'tnum'],
} as const;

for (const [outputName, sourcePath] of Object.entries(SOURCE_PATHS)) {
  const source = await readFile(new URL(sourcePath, SOURCE_DIRECTORY));
  const characters = Object.values(CHARACTER_SETS).join('');
  const subset = await subsetFont(source, characters, SUBSET_OPTIONS);
  await writeFile(new URL(outputName, OUTPUT_DIRECTORY), subset);
  console.log(`${outputName}: ${subset.length} bytes`);
}
await copyFile(new URL('LICENSE_FONT', SOURCE_DIRECTORY), new URL('OFL.txt', OUTPUT_DIRECTORY));
