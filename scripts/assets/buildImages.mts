// Draws the mark, the app icons, the splash image and the favicon into assets/.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { palette } from '../../src/constants/palette';

const OUTPUT_DIRECTORY = new URL('../../assets/', import.meta.url);

// Coordinates range from 0 to 100 on both axes.
const DEFINITIONS = `
  <linearGradient id="gold" x1="0" y1="0" x2="1" y2="1.25">
    <stop offset="0" stop-color="${palette.goldLight}"/>
    <stop offset="0.5" stop-color="${palette.gold}"/>
    <stop offset="1" stop-color="${palette.goldDark}"/>
  </linearGradient>
  <radialGradient id="bronze" cx="0.5" cy="0.2" r="0.85">
    <stop offset="0" stop-color="${palette.bronze}"/>
    <stop offset="1" stop-color="${palette.black}"/>
  </radialGradient>`;
const GOLD_FILL = 'url(#gold)';

// A letter A whose legs are the edges of a road, with two lane markings between them.
const MARK_PATH = [
  'M45.5 2H54.5Q58.5 2 60.1 5.7L97 91Q99 96 93.5 96H80Q76 96 74.6 92.2L50 24',
  'L25.4 92.2Q24 96 20 96H6.5Q1 96 3 91L39.9 5.7Q41.5 2 45.5 2Z',
  'M48.8 52H51.2Q52.5 52 52.7 53.5L53.9 66Q54 68 52 68H48Q46 68 46.1 66L47.3 53.5Q47.5 52 48.8 52Z',
  'M47.5 75H52.5Q54.7 75 55 77.2L56.6 93.4Q56.8 96 54.2 96H45.8Q43.2 96 43.4 93.4L45 77.2Q45.3 75 47.5 75Z',
].join('');

function drawMark(fill: string, scale: number): string {
  // The optical centre of the letter is below its geometric centre.
  const transform = `translate(50 50) scale(${scale}) translate(-50 -55)`;
  return `<path d="${MARK_PATH}" fill="${fill}" transform="${transform}"/>`;
}

const DISC = `<circle cx="50" cy="50" r="50" fill="${GOLD_FILL}"/>${drawMark(palette.black, 0.56)}`;
const ICON = `<rect width="100" height="100" fill="url(#bronze)"/>${drawMark(GOLD_FILL, 0.6)}`;

function renderImage(sizePx: number, content: string) {
  const attributes = `width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${attributes}><defs>${DEFINITIONS}</defs>${content}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}

const images = {
  // The App Store rejects an icon that has an alpha channel.
  'icon.png': renderImage(1024, ICON).removeAlpha(),
  // Android's masks keep only the central circle, 61% of the width.
  'adaptive-icon.png': renderImage(1024, drawMark(GOLD_FILL, 0.42)),
  'splash.png': renderImage(512, DISC),
  'mark.png': renderImage(264, DISC),
  'favicon.png': renderImage(48, DISC),
};

for (const [fileName, image] of Object.entries(images)) {
  const { size } = await image.toFile(fileURLToPath(new URL(fileName, OUTPUT_DIRECTORY)));
  console.log(`${fileName}: ${size} bytes`);
}
