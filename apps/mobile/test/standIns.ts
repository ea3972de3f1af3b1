// Stand-ins for the native halves of the phone's libraries. Their JavaScript halves, and all of the app, run for real.
// The file system's stand-in is the one that expo-file-system ships.
import { jest } from '@jest/globals';

jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const items = new Map();
  return {
    items,
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
    getValueWithKeyAsync: async (key) => items.get(key)?.value ?? null,
    setValueWithKeyAsync: async (value, key, options) => void items.set(key, { value, options }),
    deleteValueWithKeyAsync: async (key) => void items.delete(key),
  };
});

jest.mock('expo-sharing/build/SharingNativeModule', () => ({ shareAsync: jest.fn(async () => undefined) }));

jest.mock('expo-document-picker/build/ExpoDocumentPicker', () => ({ getDocumentAsync: jest.fn() }));

jest.mock('expo-crypto/build/ExpoCrypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_, text) => crypto.createHash('sha256').update(text).digest('hex'),
  };
});

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({ open: jest.fn() }));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));

jest.unmock('react-native/Libraries/AppState/AppState');
jest.mock('react-native/Libraries/AppState/NativeAppState', () => ({
  getConstants: () => ({ initialAppState: 'active' }),
  getCurrentAppState: () => undefined,
  addListener: () => undefined,
  removeListeners: () => undefined,
}));

jest.mock('expo-localization', () => {
  const getLocales = () => globalThis.phoneLocales ?? [{ languageCode: 'en' }];
  return { getCalendars: () => [{ timeZone: 'Asia/Kolkata' }], getLocales, useLocales: getLocales };
});

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Real SQLite, through the driver that the report command uses.
jest.mock('../src/native/sqlite', () => ({
  openSql: async (fileName) =>
    jest.requireActual('../../server/src/report/nodeSql').openNodeSql(`${globalThis.booksFolder}/${fileName}`),
  deleteSql: (fileName) => jest.requireActual('node:fs/promises').rm(`${globalThis.booksFolder}/${fileName}`),
}));

jest.mock('../src/api/httpApi', () => ({ httpApi: (_, token) => globalThis.backend.api(token) }));
