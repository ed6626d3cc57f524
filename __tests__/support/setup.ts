import {configure} from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The default of 1 second is too short on a loaded 2-core CI machine.
configure({asyncUtilTimeout: 10_000});
