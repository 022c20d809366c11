import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

/** String literals from `dev/`, which survive minification. */
const STAND_IN_MARKERS = [
  '/dev/ad-receipts',
  '/dev/mail',
  '/dev/clock',
  'emitDevPush',
  'cheerline-dev-',
  'cheerline.test',
];

export function findStandIns(code) {
  return STAND_IN_MARKERS.filter((marker) => code.includes(marker));
}

/** Concatenates every JavaScript file under `directory`. */
export async function readJavaScript(directory) {
  const fileNames = (await readdir(directory, { recursive: true })).filter(
    (name) => name.endsWith('.js') && !name.startsWith('node_modules'),
  );
  return (await Promise.all(fileNames.map((name) => readFile(path.join(directory, name), 'utf8')))).join(
    '\n',
  );
}
