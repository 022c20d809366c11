import { fileURLToPath } from 'node:url';
import sharp, { type OverlayOptions } from 'sharp';

const FONT_FILE = fileURLToPath(
  new URL('../../apps/mobile/assets/fonts/Pretendard-Bold.otf', import.meta.url),
);
const SHORT_SIDE = 540;
const LONG_SIDE = 960;
const MARGIN = 44;
const PHOTO_SIDE = 900;
const BOARD_SIDE = 520;
const BOARD_TOP = 170;

export interface DesignStyle {
  color: string;
  isLandscape?: boolean;
}

function createTextLayer(text: string, fontSize: number, top: number): OverlayOptions {
  const font = `Pretendard Bold ${fontSize}`;
  const markup = `<span foreground="white">${text}</span>`;
  return {
    input: { text: { text: markup, font, fontfile: FONT_FILE, width: SHORT_SIDE - 2 * MARGIN, rgba: true } },
    left: MARGIN,
    top,
  };
}

export function drawDesign(artistName: string, { color, isLandscape }: DesignStyle): Promise<Buffer> {
  const [width, height] = isLandscape ? [LONG_SIDE, SHORT_SIDE] : [SHORT_SIDE, LONG_SIDE];
  const rings = [120, 190, 260, 330].map((radius) => `<circle r="${radius}" fill="white" opacity="0.08"/>`);
  const background = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="sky" x2="0.3" y2="1"><stop stop-color="${color}"/><stop offset="1" stop-color="#232046"/></linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    <g transform="translate(${width * 0.68} ${height * 0.54})">
      ${rings.join('')}
      <path d="M0 68C-128-14-52-104 0-38C52-104 128-14 0 68Z" fill="white"/>
    </g>
  </svg>`;
  return sharp(Buffer.from(background))
    .composite([
      createTextLayer(artistName.toUpperCase(), 96, MARGIN),
      createTextLayer('Always with you.\nA fan-made ad.', 38, height - 3 * MARGIN),
    ])
    .jpeg()
    .toBuffer();
}

/** Draws `design` on a lit board in a tiled passage. `viewIndex` moves the board and the passer-by. */
export async function drawStationPhoto(design: Buffer, viewIndex: number): Promise<Buffer> {
  const { data: board, info } = await sharp(design)
    .resize(BOARD_SIDE - 70 * viewIndex, BOARD_SIDE - 70 * viewIndex, { fit: 'inside' })
    .extend({ top: 14, bottom: 14, left: 14, right: 14, background: '#18181B' })
    .toBuffer({ resolveWithObject: true });
  const passage = `<svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_SIDE}" height="${PHOTO_SIDE}">
    <pattern id="tiles" width="90" height="45" patternUnits="userSpaceOnUse">
      <rect width="90" height="45" fill="#ECE9E2" stroke="#D5D1C7" stroke-width="3"/>
    </pattern>
    <rect width="100%" height="100%" fill="url(#tiles)"/>
    <rect y="80" width="100%" height="44" fill="#00843D"/>
    <rect y="760" width="100%" height="140" fill="#8E8E96"/>
    <rect y="840" width="100%" height="24" fill="#F2C230"/>
    <g transform="translate(${viewIndex % 2 === 0 ? 110 : 790} 470)" fill="#3F3F55">
      <circle r="42"/><rect x="-58" y="52" width="116" height="300" rx="52"/>
    </g>
  </svg>`;
  return sharp(Buffer.from(passage))
    .composite([
      { input: board, top: BOARD_TOP + 30 * viewIndex, left: Math.round((PHOTO_SIDE - info.width) / 2) },
    ])
    .jpeg()
    .toBuffer();
}
