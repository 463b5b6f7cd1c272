// Subsets Material Community Icons to the glyphs whose names appear as strings in the source.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';

const ROOT_DIRECTORY = new URL('../../', import.meta.url);
const VENDOR_DIRECTORY = new URL(
  'build/vendor/react-native-vector-icons/',
  import.meta.resolve('@expo/vector-icons/package.json'),
);
const SOURCE_DIRECTORIES = ['src/', 'dev/panel/'];
const QUOTED_NAME = /(?<=['"])[a-z0-9-]+(?=['"])/g;

function listQuotedNames(directory: URL): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /\.tsx?$/.test(filePath))
    .flatMap(
      (filePath) => readFileSync(new URL(filePath, directory), 'utf8').match(QUOTED_NAME) ?? [],
    );
}

const quotedNames = new Set(
  SOURCE_DIRECTORIES.flatMap((directory) => listQuotedNames(new URL(directory, ROOT_DIRECTORY))),
);
const codePointsByName = JSON.parse(
  readFileSync(new URL('glyphmaps/MaterialCommunityIcons.json', VENDOR_DIRECTORY), 'utf8'),
) as Record<string, number>;
const glyphs = Object.fromEntries(
  Object.entries(codePointsByName).filter(([name]) => quotedNames.has(name)),
);

const subset = await subsetFont(
  readFileSync(new URL('Fonts/MaterialCommunityIcons.ttf', VENDOR_DIRECTORY)),
  String.fromCodePoint(...Object.values(glyphs)),
  { targetFormat: 'sfnt' },
);
writeFileSync(new URL('assets/fonts/Icons.ttf', ROOT_DIRECTORY), subset);
writeFileSync(
  new URL('src/constants/iconGlyphs.generated.json', ROOT_DIRECTORY),
  `${JSON.stringify(glyphs, null, 2)}\n`,
);
console.log(`Icons.ttf: ${Object.keys(glyphs).length} glyphs, ${subset.length} bytes`);
