import 'react-native-gesture-handler/jestSetup';
import { TextDecoder } from 'node:util';
import { configure } from '@testing-library/react-native';

// @exodus/bytes selects its Node build under Jest, which requires Node's decoder, not Expo's.
globalThis.TextDecoder = TextDecoder;

// React's development build captures a stack for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 8;

// React reads this for each component, and the preset's mock function retains every call.
// A benchmark has already replaced the mock with the CPU clock.
if (jest.isMockFunction(performance.now)) performance.now = Date.now;

// Queries that wait for the emulators need more than the default of one second.
configure({ asyncUtilTimeout: 30_000 });

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Vector icons otherwise load their font asynchronously and update outside `act`.
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

// FlashList renders no rows without layout measurements.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// Sync and the conditions cache update screens from real timers and sockets, outside `act`.
// Tests wait for the result with `findBy` queries.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
