import { crc32 } from 'node:zlib';
import sharp from 'sharp';

const PALETTES = [
  { dark: '#0B2530', middle: '#0F766E', light: '#99F6E4' },
  { dark: '#2A0A2E', middle: '#BE185D', light: '#FBCFE8' },
  { dark: '#111A4A', middle: '#4F46E5', light: '#BFDBFE' },
  { dark: '#3B1408', middle: '#EA580C', light: '#FDE68A' },
  { dark: '#1E0F3D', middle: '#9333EA', light: '#F5D0FE' },
];
const PICTURE_SIZES = [
  { width: 640, height: 800 },
  { width: 720, height: 720 },
  { width: 800, height: 600 },
];

export type SceneName = keyof typeof SCENES;
type Palette = (typeof PALETTES)[number];
/** Returns the next repeatable integer from 0 to `limit` - 1. */
type DrawNumber = (limit: number) => number;

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_value, index) => drawShape(index)).join('');
}

function drawPerson(x: number, y: number, scale: number, fill: string): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})" fill="${fill}">
    <circle r="2.4"/><rect x="-3.4" y="3" width="6.8" height="16" rx="3"/></g>`;
}

// Every scene is drawn on a 100×100 canvas.
const SCENES = {
  stage: ({ dark, light }, drawNumber) =>
    repeatShape(
      5,
      (index) => `<path d="M${10 + index * 20} 0L${drawNumber(75)} 80h26z" fill="${light}" opacity=".25"/>`,
    ) +
    repeatShape(5, (index) => drawPerson(22 + index * 14, 56 + drawNumber(3), 1.3, dark)) +
    `<rect y="77" width="100" height="23" fill="${dark}"/>`,
  crowd: ({ dark, light }, drawNumber) =>
    repeatShape(9, (index) => {
      const transform = `translate(${4 + index * 12} ${50 + drawNumber(16)}) rotate(${drawNumber(30) - 15})`;
      return `<g transform="${transform}" fill="${light}"><rect x="-.9" width="1.8" height="42" fill="${dark}"/>
        <circle r="7" opacity=".25"/><circle r="3.4"/></g>`;
    }) + repeatShape(8, (index) => drawPerson(index * 14, 76 + drawNumber(6), 2.2, dark)),
  skyline: ({ dark, light }, drawNumber) =>
    `<circle cx="${30 + drawNumber(40)}" cy="42" r="20" fill="${light}"/>` +
    repeatShape(
      10,
      (index) =>
        `<rect x="${index * 10}" y="${52 + drawNumber(24)}" width="10.2" height="50" fill="${dark}"/>`,
    ) +
    repeatShape(
      30,
      () =>
        `<rect x="${2 + drawNumber(20) * 5}" y="${78 + drawNumber(5) * 4}" width="1.4" height="2" fill="${light}"/>`,
    ),
  album: ({ dark, middle, light }, drawNumber) =>
    `<g transform="rotate(${drawNumber(24) - 12} 50 50)"><circle cx="63" cy="50" r="24" fill="${dark}"/>` +
    repeatShape(
      4,
      (index) =>
        `<circle cx="63" cy="50" r="${9 + index * 4}" fill="none" stroke="${middle}" stroke-width=".4"/>`,
    ) +
    `<rect x="13" y="25" width="50" height="50" rx="2" fill="${light}"/>
    <path d="M38 63C14 47 30 32 38 44C46 32 62 47 38 63z" fill="${middle}"/></g>`,
} satisfies Record<string, (palette: Palette, drawNumber: DrawNumber) => string>;

/** Returns a JPEG. `variant` selects the palette, the size and the positions of the shapes. */
export function drawPicture(sceneName: SceneName, variant: number): Promise<Buffer> {
  const palette = PALETTES[variant % PALETTES.length]!;
  const { width, height } = PICTURE_SIZES[variant % PICTURE_SIZES.length]!;
  let drawCount = 0;
  const drawNumber: DrawNumber = (limit) => crc32(`${variant} ${drawCount++}`) % limit;

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${palette.dark}"/><stop offset=".8" stop-color="${palette.middle}"/>
    </linearGradient>
    <rect width="100" height="100" fill="url(#sky)"/>
    ${repeatShape(28, () => `<circle cx="${drawNumber(101)}" cy="${drawNumber(61)}" r=".45" fill="${palette.light}"/>`)}
    ${SCENES[sceneName](palette, drawNumber)}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}
