import 'expo-router/testing-library';

import './setup-layout';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// expo-router's testing library registers Reanimated's mock, on which the bottom sheet does not run.
jest.dontMock('react-native-reanimated');

// The test renderer has no native view tags, and the sheet requires one for its scroll view.
const viewTags = new Map<object, number>();
Object.defineProperty(jest.requireActual('react-native'), 'findNodeHandle', {
  value(instance: object | null) {
    if (instance && !viewTags.has(instance)) viewTags.set(instance, viewTags.size + 1);
    return viewTags.get(instance) ?? null;
  },
});
