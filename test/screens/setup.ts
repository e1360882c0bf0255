import 'react-native-gesture-handler/jestSetup';
import { Dimensions, NativeModules } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Expo Router's test library installs this mock, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

setUpTests();

// On Android, the date picker requires its native modules when it is imported.
NativeModules.RNCDatePicker = { open: jest.fn() };
NativeModules.RNCTimePicker = {};
NativeModules.RNCMaterialDatePicker = {};
NativeModules.RNCMaterialTimePicker = {};

// React Native's mock reports a text size of 200%.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

const consoleMessages: unknown[][] = [];

beforeEach(() => {
  jest.clearAllMocks();
  for (const level of ['error', 'warn'] as const) {
    jest.spyOn(console, level).mockImplementation((...message) => consoleMessages.push(message));
  }
});

// React swallows an exception thrown inside console.error, so the messages are checked afterwards.
afterEach(() => expect(consoleMessages.splice(0)).toEqual([]));
