import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import 'expo-router/testing-library';
import { TextInput } from 'react-native';
import { device as mockDevice, resetDevice } from './device';
import { dialogs } from './native/dateDialog';

// Stand-ins for the native modules, which cannot run under Node. The SQL itself is real.

jest.mock('expo-sqlite', () => jest.requireActual('./native/sqlite'));
jest.mock('expo-file-system', () => jest.requireActual('./native/fileSystem'));
jest.mock('expo-sharing', () => jest.requireActual('./native/sharing'));
jest.mock('expo-document-picker', () => jest.requireActual('./native/documentPicker'));

jest.mock('expo-localization', () => ({
  getLocales: () => [mockDevice.locale],
  getCalendars: () => [{ firstWeekday: 2, uses24hourClock: true }],
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// The real stock sheet needs makeMutable, which is hollow in the mock of Reanimated that the
// router's test library installs.
jest.requireMock('react-native-reanimated').makeMutable =
  jest.requireActual('react-native-reanimated').makeMutable;

for (const picker of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${picker}`,
    () => dialogs[picker],
  );
}

// No view has a native tag here, and the stock sheet warns without one.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

// React Native's own mock leaves this method out.
TextInput.prototype.setSelection = () => {};

// On a phone a timer of 0 waits for the next frame, so screens hear of new data that much later.
notifyManager.setScheduler((notify) => setTimeout(notify, 16));

// Hermes has none, and the strings must read well without it.
delete Intl.PluralRules;

beforeEach(async () => {
  resetDevice();
  await AsyncStorage.clear();
  jest.spyOn(console, 'error').mockClear();
});

afterEach(() => expect(console.error).not.toHaveBeenCalled());
