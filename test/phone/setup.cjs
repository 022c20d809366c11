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
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

// Jest has no native networking, so axios's Node build carries requests to the real server.
jest.mock('axios', () => require('../../node_modules/axios/dist/node/axios.cjs'));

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
