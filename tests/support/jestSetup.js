jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Property tests are seeded, so that a failure repeats.
require('fast-check').configureGlobal({seed: 20_300_501, numRuns: 200});
