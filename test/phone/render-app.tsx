import { configure } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { beginSession, endSession } from '@/lib/api/session';

/** `fan` and `operator` of the sample data, each with `token` and `user`. */
export const sampleAccounts = JSON.parse(process.env.SAMPLE_ACCOUNTS);

configure({ asyncUtilTimeout: 30_000 });
afterEach(endSession);

/** Renders the real route tree at `route`, signed in as `account` when one is given. */
export async function renderApp(route, account?) {
  if (account) await beginSession(account.token, account.user);
  renderRouter('apps/mobile/app', { initialUrl: route });
  // `renderRouter` installs fake timers, which would stall real network requests.
  jest.useRealTimers();
}
