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
});

afterEach(() => jest.clearAllTimers());
