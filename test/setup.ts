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

failOnConsole({
  silenceMessage: message =>
    LIBRARY_WARNINGS.some(pattern => pattern.test(message)),
});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
