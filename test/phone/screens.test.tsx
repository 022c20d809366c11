import { screen } from '@testing-library/react-native';
import { renderApp, sampleAccounts } from './render-app';

test.each([
  ['Welcome', '/', undefined, 'Send me a sign-in link'],
  ['Home', '/', 'fan', /^Fill · you have/],
  ['Missions', '/missions', 'fan', /-day streak$/],
  ['Artist Pick', '/pick-artist', 'fan', 'Cobalt Youth'],
  ['Request artist', '/request-artist', 'fan', 'Send request'],
  ['the request queue', '/admin/artist-requests', 'operator', 'Moon Garden'],
])('%s renders', async (_screenName, route, accountName, expectedText) => {
  await renderApp(route, sampleAccounts[accountName]);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
