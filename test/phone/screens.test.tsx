import { getTranslator } from '@cheerline/shared/copy';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildScreenUrl, getExpectedText, SCREENS_BY_ROLE } from '../screens/screen-list';
import { getQueryErrors, renderApp, routeParams, waitForQueries } from './render-app';

describe.each(Object.entries(SCREENS_BY_ROLE))('%s', (role, entries) => {
  test.each(entries)('$route renders with its data', async (entry) => {
    await renderApp(buildScreenUrl(entry, routeParams), role);
    await screen.findAllByText(getExpectedText(entry, getTranslator('en')), { exact: false });
    await waitForQueries();
    expect(getQueryErrors()).toEqual([]);
  });
});

test('the Fill sheet opens from Home', async () => {
  await renderApp('/', 'fan');
  const fillButton = await screen.findByText(/^Fill · you have/);
  expect(screen.queryByLabelText('Amount')).toBeNull();

  fireEvent.press(fillButton);
  expect(await screen.findByLabelText('Amount')).toBeOnTheScreen();
  await waitForQueries();
});
