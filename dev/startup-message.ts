import type { DevEnvironment } from './environment';
import { SAMPLE_FAN_EMAIL, SAMPLE_OPERATOR_EMAIL } from './seed/fandoms';

/** Lists only the addresses that are served: `dev:api` runs without the Expo dev server. */
export function formatStartupMessage(environment: DevEnvironment, hasExpoServer: boolean): string {
  const { APP_PORT, LAN_HOST, PORT, SEED, WEB_DIRECTORY, apiUrl, appUrl } = environment;
  const lines = ['Cheerline is running.'];
  if (hasExpoServer) lines.push(`  App          ${appUrl} (the first load compiles it)`);
  else if (WEB_DIRECTORY) lines.push(`  App          ${appUrl}`);
  if (hasExpoServer && LAN_HOST) lines.push(`  Expo Go      exp://${LAN_HOST}:${APP_PORT}`);
  lines.push(`  API          ${apiUrl}`, `  Dev console  http://localhost:${PORT}/dev`);

  const sampleAccounts = SEED === 'sample' ? `${SAMPLE_FAN_EMAIL}, ${SAMPLE_OPERATOR_EMAIL} or ` : '';
  lines.push(`Sign in with ${sampleAccounts}any new address, and read the code in the dev console.`);
  if (SEED === 'none')
    lines.push('To make an operator, set DATABASE_URL and run: npm run ops -- grant-operator EMAIL');
  return `\n${lines.join('\n')}\n`;
}
