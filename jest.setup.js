require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The first render of a screen also transforms and loads its modules.
require('@testing-library/react-native').configure({
  asyncUtilTimeout: 10_000,
});

// Warnings from inside libraries that say nothing about this app.
const LIBRARY_WARNINGS =
  /Dependencies should only be used on the web|Couldn't find the scrollable node/;
const printWarning = console.warn;
console.warn = (...messages) => {
  if (!LIBRARY_WARNINGS.test(messages[0])) printWarning(...messages);
};
