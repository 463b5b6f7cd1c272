// SVG fragments on a 1200 by 800 canvas, with the tyres resting at y = 610.

const BODY_SHAPES = {
  saloon: {
    outline:
      'M150 545Q128 540 130 500L138 435Q142 412 175 408L275 398Q370 305 470 298L620 296Q690 298 800 395Q960 408 1035 440Q1072 458 1072 505Q1074 545 1045 548Z',
    windows: 'M325 402Q400 322 475 316L615 314Q675 316 762 402Z',
    roofY: 296,
    rearX: 137,
  },
  hatchback: {
    outline:
      'M215 548Q190 542 192 500L198 425L262 312Q276 290 330 288L590 286Q675 290 800 395Q950 410 1025 442Q1066 460 1066 505Q1068 545 1040 548Z',
    windows: 'M270 396L312 320Q320 306 350 306L588 304Q660 308 762 402Z',
    roofY: 286,
    rearX: 197,
  },
  suv: {
    outline:
      'M160 540Q135 536 136 495L142 395L195 272Q206 250 250 248L630 246Q680 248 785 372Q960 384 1035 405Q1070 418 1072 480Q1074 538 1045 540Z',
    windows: 'M205 378L240 284Q247 268 275 268L625 266Q665 268 750 382Z',
    roofY: 246,
    rearX: 139,
  },
  van: {
    outline:
      'M150 548Q126 544 126 500L132 290Q136 222 200 220L720 220Q780 222 915 380Q1010 400 1045 428Q1072 450 1072 500Q1074 546 1045 548Z',
    windows: 'M175 378L180 285Q184 250 220 250L715 248Q760 250 872 386Z',
    roofY: 220,
    rearX: 127,
  },
};

export type BodyStyle = keyof typeof BODY_SHAPES;

const SPOKE_ANGLES = [0, 72, 144, 216, 288];

function drawPaintedShape(path: string, paint: string): string {
  return `<path d="${path}" fill="${paint}"/><path d="${path}" fill="url(#sheen)"/>`;
}

function drawWheel(centerX: number): string {
  const spokes = SPOKE_ANGLES.map(
    (angle) => `<path d="M-6 0L-9-46H9L6 0Z" fill="#d9dde2" transform="rotate(${angle})"/>`,
  );
  return `<g transform="translate(${centerX} 538)">
    <path d="M-86 10A86 92 0 1 1 86 10Z" fill="#0d0e10"/>
    <circle r="72" fill="#212327"/>
    <circle r="48" fill="#33373d" stroke="#d9dde2" stroke-width="5"/>
    ${spokes.join('')}<circle r="12" fill="#8d949c"/>
  </g>`;
}

/** The car faces right. */
export function drawSideView(style: BodyStyle, paint: string): string {
  const { outline, windows, rearX } = BODY_SHAPES[style];
  return `<ellipse cx="600" cy="608" rx="480" ry="20" opacity=".55" filter="url(#blur)"/>
    ${drawPaintedShape(outline, paint)}
    <clipPath id="windows"><path d="${windows}"/></clipPath>
    <path d="${windows}" fill="url(#glass)" stroke="#15181c" stroke-width="5"/>
    <g clip-path="url(#windows)">
      <path d="M560 200V420M385 200V420" stroke="#15181c" stroke-width="16"/>
      <path d="M690 220L590 420M520 220L420 420" stroke="#fff" stroke-width="34" opacity=".12"/>
    </g>
    <path d="M560 404V530M772 406V530H430L385 404" fill="none" stroke="#000" stroke-width="3" opacity=".28"/>
    <path d="M260 428L960 436" stroke="#fff" stroke-width="3" opacity=".35"/>
    <path d="M425 446H463M585 448H623" stroke="#1d2024" stroke-width="9" stroke-linecap="round" opacity=".6"/>
    <rect x="722" y="376" width="44" height="28" rx="12" fill="#1d2024"/>
    <path d="M975 444L1038 452L1056 478L995 470Z" fill="#fff6d8"/>
    <rect x="${rearX}" y="432" width="52" height="26" rx="8" fill="#d7263d"/>
    ${drawWheel(322)}${drawWheel(880)}`;
}

export function drawEndView(style: BodyStyle, paint: string, end: 'front' | 'back'): string {
  const { roofY } = BODY_SHAPES[style];
  const outline = `M372 565Q350 560 350 525V460Q352 420 392 398L440 ${roofY + 4}Q452 ${roofY - 20} 500 ${roofY - 20}H700Q748 ${roofY - 20} 760 ${roofY + 4}L808 398Q848 420 850 460V525Q850 560 828 565Z`;
  const center =
    end === 'front'
      ? '<path d="M500 446H700L684 488H516Z" fill="#15181c"/><path d="M514 460H686M520 474H680" stroke="#aab1b9" stroke-width="4"/>'
      : '<path d="M470 412V498H730V412" fill="none" stroke="#000" stroke-width="3" opacity=".28"/>';
  return `<ellipse cx="600" cy="608" rx="290" ry="18" opacity=".55" filter="url(#blur)"/>
    <rect x="366" y="500" width="76" height="110" rx="18" fill="#1a1c1f"/>
    <rect x="758" y="500" width="76" height="110" rx="18" fill="#1a1c1f"/>
    <path d="M342 384H384M816 384H858" stroke="#1d2024" stroke-width="30" stroke-linecap="round"/>
    ${drawPaintedShape(outline, paint)}
    <path d="M418 392L462 ${roofY + 4}H738L782 392Z" fill="url(#glass)" stroke="#15181c" stroke-width="6" stroke-linejoin="round"/>
    <path d="M372 440L478 450L488 480L376 474ZM828 440L722 450L712 480L824 474Z" fill="${end === 'front' ? '#fff6d8' : '#d7263d'}"/>
    ${center}<rect x="450" y="520" width="300" height="32" rx="14" fill="#15181c"/>`;
}
