import AsyncStorage from '@react-native-async-storage/async-storage';
import { connectionTo as mockConnectionTo } from './bakery';
import { device as mockDevice, resetDevice } from './device';

// Stand-ins for the native modules, which cannot run under Node. The SQL itself is real.

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () =>
    mockConnectionTo(mockDevice.database, async (sql) => {
      if (mockDevice.lagMs) await new Promise((resume) => setTimeout(resume, mockDevice.lagMs));
      if (mockDevice.failOn?.test(sql)) throw new Error('database or disk is full');
    }),
}));

jest.mock('expo-localization', () => ({
  getLocales: () => [mockDevice.locale],
  getCalendars: () => [{ firstWeekday: 2, uses24hourClock: true }],
}));

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    get size() {
      return mockDevice.files.get(this.uri).length;
    }
    create() {
      mockDevice.files.set(this.uri, '');
    }
    async write(text, { append }) {
      mockDevice.files.set(this.uri, (append ? mockDevice.files.get(this.uri) : '') + text);
    }
    async arrayBuffer() {
      return new TextEncoder().encode(mockDevice.files.get(this.uri));
    }
  },
}));

jest.mock('expo-sharing', () => ({ shareAsync: async (uri) => void mockDevice.shared.push(uri) }));

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: mockDevice.picked && [{ uri: mockDevice.picked }] }),
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

for (const picker of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${picker}`, () => ({}));
}

// Hermes has none, and the strings must read well without it.
delete Intl.PluralRules;

beforeEach(async () => {
  resetDevice();
  await AsyncStorage.clear();
  jest.spyOn(console, 'error').mockClear();
});

afterEach(() => expect(console.error).not.toHaveBeenCalled());
