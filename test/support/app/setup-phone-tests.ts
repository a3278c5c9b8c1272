import { format } from 'node:util';

// Imported first, so that output during cleanup also fails the test.
import '../cleanup';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const FRAME_DURATION_MS = 16;

// The library mocks run a frame every millisecond, which makes a long advanceTime slow.
beforeEach(() => {
  globalThis.requestAnimationFrame = (callback) =>
    setTimeout(() => callback(performance.now()), FRAME_DURATION_MS);
});

const consoleMessages: string[] = [];

beforeEach(() => {
  for (const method of ['error', 'warn'] as const) {
    // Throwing here would be caught by the code under test, so the message is kept for afterEach.
    jest.spyOn(console, method).mockImplementation((...values) => {
      consoleMessages.push(`console.${method}: ${format(...values)}`);
    });
  }
});

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console output\n\n${messages.join('\n\n')}`);
});
