import sharp from 'sharp';
import { LOGO_PATHS } from '../apps/mobile/src/components/brand/logo-paths';

const ACCENT = '#D0145A';
const GLYPH = `<path d="${LOGO_PATHS.line}" stroke="#fff" stroke-width="3.5" stroke-linecap="round" fill="none"/><path d="${LOGO_PATHS.heart}" fill="#fff"/>`;
const TILE = `<rect width="48" height="48" rx="12" fill="${ACCENT}"/>${GLYPH}`;

const IMAGES = [
  {
    path: 'assets/images/icon.png',
    width: 1024,
    height: 1024,
    viewBox: '-2 -2 52 52',
    content: GLYPH,
    background: ACCENT,
  },
  {
    path: 'assets/images/adaptive-icon.png',
    width: 1024,
    height: 1024,
    viewBox: '-16 -16 80 80',
    content: GLYPH,
  },
  {
    path: 'assets/images/notification-icon.png',
    width: 96,
    height: 96,
    viewBox: '4 4 40 40',
    content: GLYPH,
  },
  { path: 'assets/images/splash.png', width: 512, height: 512, viewBox: '0 0 48 48', content: TILE },
  { path: 'public/favicon.png', width: 180, height: 180, viewBox: '0 0 48 48', content: TILE },
  {
    path: 'public/link-preview.png',
    width: 1200,
    height: 630,
    viewBox: '-24 -24 96 96',
    content: TILE,
    background: '#14101C',
  },
];

for (const { path, width, height, viewBox, content, background } of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}">${content}</svg>`;
  await sharp(Buffer.from(svg))
    .flatten(background !== undefined && { background })
    .toFile(`apps/mobile/${path}`);
}
