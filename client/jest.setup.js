import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

// Each has its stand-in in __mocks__. jest-expo mocks some of them itself unless told otherwise.
jest.mock('expo-constants', () => jest.requireActual('./__mocks__/expo-constants'));
jest.mock('expo-file-system', () => jest.requireActual('./__mocks__/expo-file-system'));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// Nothing has a size in Jest, and a list without one draws no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(100),
  };
});
