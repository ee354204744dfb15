import failOnConsole from 'jest-fail-on-console';

/** Development warnings about library code that the app cannot change. */
const LIBRARY_WARNINGS = [
  // @gorhom/bottom-sheet
  /Dependencies should only be used on the web/i,
  // The same library, because the test renderer has no native views.
  /Couldn't find the scrollable node handle id/,
  // react-native-drawer-layout
  /InteractionManager has been deprecated/,
];

// React captures a stack for each element, which Jest's limit of 100 makes slow.
Error.stackTraceLimit = 15;

failOnConsole({
  silenceMessage: message =>
    LIBRARY_WARNINGS.some(pattern => pattern.test(message)),
});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Under Jest an animated prop keeps its first value, which would leave the open
// drawer hidden from queries.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useAnimatedProps: () => undefined,
}));
