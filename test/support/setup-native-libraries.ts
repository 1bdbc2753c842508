import 'expo-router/testing-library';

import './setup-layout';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// expo-router's testing library registers Reanimated's mock, on which the bottom sheet does not run.
jest.dontMock('react-native-reanimated');
