import { cpSync } from 'node:fs';

/** Returns the directory of the dev Expo project. Expo reads `public/` only inside a project, so it is copied. */
export function preparePhoneProject(): string {
  cpSync('apps/mobile/public', 'dev/phone/public', { recursive: true });
  return 'dev/phone';
}
