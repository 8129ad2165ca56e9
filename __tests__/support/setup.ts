import '@shopify/flash-list/jestSetup';
import {configure} from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Screens wait for real loopback requests, which are slow on a loaded machine.
configure({asyncUtilTimeout: 15_000});
