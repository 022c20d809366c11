import { cleanup, configure, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { queryClient } from '@/lib/api/query-client';
import { beginSession, endSession } from '@/lib/api/session';
import { useSignInStore } from '@/lib/stores/session';

export const { sessionByRole, routeParams } = JSON.parse(process.env.SAMPLE_DATA);

configure({ asyncUtilTimeout: 30_000 });

afterEach(async () => {
  cleanup();
  await endSession();
});

/** Renders the real route tree at `url` for a role of the screen list. */
export async function renderApp(url, role) {
  if (role === 'visitor') await useSignInStore.setState({ email: 'visitor@example.com' });
  else await beginSession(sessionByRole[role].token, sessionByRole[role].user);
  renderRouter('apps/mobile/app', { initialUrl: url });
  // `renderRouter` installs fake timers, which would stall real network requests.
  jest.useRealTimers();
}

export function waitForQueries() {
  return waitFor(() => expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0));
}

export function getQueryErrors() {
  const queries = queryClient.getQueryCache().getAll();
  return queries.filter(({ state }) => state.error).map(({ queryKey, state }) => [queryKey, state.error]);
}
