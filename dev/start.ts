import { runEntryPoint } from '@cheerline/server/process-lifecycle';
import concurrently from 'concurrently';
import { EXPO_ENVIRONMENT } from '../scripts/expo-cli';
import { readDevEnvironment } from './environment';
import { preparePhoneProject } from './phone-project';

runEntryPoint(async () => {
  const { APP_PORT, LAN_HOST, apiUrl } = readDevEnvironment();
  const { result } = concurrently(
    [
      { name: 'api', command: 'node --import tsx dev/server.ts --with-expo' },
      {
        name: 'app',
        command: `npx expo start --port ${APP_PORT}`,
        cwd: preparePhoneProject(),
        env: {
          ...EXPO_ENVIRONMENT,
          EXPO_PUBLIC_API_URL: apiUrl,
          REACT_NATIVE_PACKAGER_HOSTNAME: LAN_HOST ?? 'localhost',
        },
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['magenta', 'cyan'] },
  );
  // The failing command has already printed its own error.
  await result.catch(() => {
    process.exitCode = 1;
  });
});
