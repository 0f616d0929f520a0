import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 30_000 });

// Query's cache, and Firebase Auth after a failed request, leave long timers running. They must not
// keep the test process alive.
const LONG_TIMER_MS = 30_000;
const nodeSetTimeout = setTimeout;
Object.assign(globalThis, {
  setTimeout(callback: () => void, delayMs = 0, ...args: unknown[]) {
    const timer = nodeSetTimeout(callback, delayMs, ...args);
    return delayMs >= LONG_TIMER_MS ? timer.unref() : timer;
  },
});

// Compiling a screen blocks the process for seconds, after which a kept-alive connection to an
// emulator is closed without the client having noticed.
const nodeFetch = fetch;
globalThis.fetch = (resource, options) => {
  const headers = new Headers(options?.headers);
  headers.set('Connection', 'close');
  return nodeFetch(resource, { ...options, headers });
};

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders rows only once it has measured itself, and Jest has no layout engine.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));
