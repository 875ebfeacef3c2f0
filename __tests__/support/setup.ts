import { AppState } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ uses24hourClock: true }],
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

const appStateListeners = new Set();
AppState.addEventListener = (_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};
globalThis.setAppState = (state) => {
  AppState.currentState = state;
  appStateListeners.forEach((listener) => listener(state));
};

beforeEach(() => {
  AppState.currentState = 'active';
  globalThis.setTimeZone('Europe/London');
  jest.useFakeTimers({
    now: new Date(2027, 0, 6, 14),
    doNotFake: ['queueMicrotask', 'nextTick'],
  });
  // Real time passing moves the steady clock too. Setting the system time alone is a jump.
  const steady = performance.now.bind(performance);
  let skippedMs = 0;
  performance.now = () => steady() + skippedMs;
  globalThis.skipTime = (ms) => {
    skippedMs += ms;
    jest.setSystemTime(Date.now() + ms);
  };
});

afterEach(() => jest.clearAllTimers());

// Nothing is laid out here, so lists are told that they have room for twenty rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: box(1600),
    measureFirstChildLayout: box(1600),
    measureItemLayout: box(80),
  };
});
