import type { CarSide } from '@ayari/domain/rentals/documents';
import sharp from 'sharp';

import { drawEndView, drawSideView, type BodyStyle } from './carDrawings';

const SCENES = {
  morning: {
    sky: '#6fb1e3',
    horizon: '#eaf3f0',
    hills: '#8fb5a5',
    land: '#6e9a5b',
    trees: '#33573a',
  },
  noon: { sky: '#3f8fd2', horizon: '#f6ecd0', hills: '#c4b08a', land: '#c79b56', trees: '#55602f' },
  sunset: {
    sky: '#5a4a8c',
    horizon: '#ffbe76',
    hills: '#b5706a',
    land: '#7a4b3f',
    trees: '#35232e',
  },
};

export interface CarAppearance {
  style: BodyStyle;
  paint: string;
  scene: keyof typeof SCENES;
}

function drawCar({ style, paint }: CarAppearance, side: CarSide): string {
  if (side === 'front' || side === 'back') return drawEndView(style, paint, side);
  const view = drawSideView(style, paint);
  return side === 'right' ? view : `<g transform="matrix(-1 0 0 1 1200 0)">${view}</g>`;
}

function drawTree(x: number, scale: number, color: string): string {
  return `<g transform="translate(${x} 490) scale(${scale})" fill="${color}">
    <path d="M0 0V-110L-55-185M0-100L60-190M0-110L5-200" fill="none" stroke="${color}" stroke-width="10"/>
    <ellipse cy="-198" rx="125" ry="22"/><ellipse cx="10" cy="-220" rx="80" ry="20"/>
  </g>`;
}

/** A JPEG of one side of a car on a country road. */
export function renderCarPicture(appearance: CarAppearance, side: CarSide): Promise<Buffer> {
  const { sky, horizon, hills, land, trees } = SCENES[appearance.scene];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="600" viewBox="0 0 1200 800">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${sky}"/><stop offset=".85" stop-color="${horizon}"/></linearGradient>
    <linearGradient id="road" x2="0" y2="1"><stop stop-color="#5b5e66"/><stop offset="1" stop-color="#2f3136"/></linearGradient>
    <linearGradient id="glass" x2="0" y2="1"><stop stop-color="#55718a"/><stop offset="1" stop-color="#18232e"/></linearGradient>
    <linearGradient id="sheen" x2="0" y2="1">
      <stop stop-color="#fff" stop-opacity=".3"/><stop offset=".55" stop-color="#fff" stop-opacity=".08"/>
      <stop offset=".62" stop-opacity=".04"/><stop offset="1" stop-opacity=".42"/>
    </linearGradient>
    <filter id="blur" y="-100%" height="300%"><feGaussianBlur stdDeviation="9"/></filter>
    <rect width="1200" height="500" fill="url(#sky)"/>
    <circle cx="880" cy="215" r="105" fill="#fff6d8" opacity=".2"/><circle cx="880" cy="215" r="58" fill="#fff6d8"/>
    <path d="M0 400Q180 300 380 380T760 370T1200 350V500H0Z" fill="${hills}"/>
    <path d="M0 460Q300 430 600 455T1200 445V540H0Z" fill="${land}"/>
    ${drawTree(95, 1.2, trees)}${drawTree(1120, 0.8, trees)}
    <rect y="525" width="1200" height="275" fill="url(#road)"/>
    <path d="M0 700H1200" stroke="#f1e9d2" stroke-width="8" stroke-dasharray="120 80" opacity=".7"/>
    ${drawCar(appearance, side)}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
