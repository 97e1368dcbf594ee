import {configure} from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({asyncUtilTimeout: 20_000});

// The whole app runs here, with real timers and I/O, so updates outside act() are expected; tests wait for their results.
beforeAll(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
