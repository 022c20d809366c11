require('react-native-gesture-handler/jestSetup');

// Hermes lacks these APIs, so any use of them must fail here too.
delete Intl.PluralRules;
delete Intl.Segmenter;
delete Intl.RelativeTimeFormat;
Object.defineProperty(globalThis.crypto, 'randomUUID', { value: undefined, configurable: true });

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

// The library's mock mounts a modal's content even while it is closed.
jest.mock('@gorhom/bottom-sheet', () => {
  const libraryMock = require('@gorhom/bottom-sheet/mock');
  class BottomSheetModal extends libraryMock.BottomSheetModal {
    present() {
      this.setState({ isPresented: true });
    }
    dismiss() {
      this.setState({ isPresented: false });
    }
    render() {
      return this.state?.isPresented ? this.props.children : null;
    }
  }
  return { __esModule: true, ...libraryMock, BottomSheetModal };
});

// Jest has no native networking, so axios's Node build carries requests to the real server.
jest.mock('axios', () => require('../../node_modules/axios/dist/node/axios.cjs'));
jest.mock('expo/fetch', () => ({
  async fetch(url, options) {
    const { status, data } = await require('axios').get(url, { ...options, responseType: 'stream' });
    return { ok: true, status, body: require('node:stream').Readable.toWeb(data) };
  },
}));

// Jest has no layout, so a list would mount no rows. FlashList's own `jestSetup` names an export that it lacks.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
}));

// Real responses and timers update state at any time, so React must not expect updates inside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// React reports a crashed screen and invalid props through the console.
const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
afterEach(() => {
  const messages = consoleSpies.flatMap((spy) => spy.mock.calls.map(([message]) => String(message)));
  for (const spy of consoleSpies) spy.mockClear();
  expect(messages).toEqual([]);
});
