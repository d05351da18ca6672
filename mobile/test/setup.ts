import 'react-native-gesture-handler/jestSetup';
import 'reflect-metadata';

import { cleanupAsync, configure } from '@testing-library/react-native/pure';

configure({ asyncUtilTimeout: 10_000 });

// The library's own hook, which its main entry adds later, lets timers run before it unmounts.
// They would update the app outside `act`.
afterEach(cleanupAsync);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

// Jest has no layout engine, so a list would never grow. This one mounts 40 rows and no later batch.
jest.mock('react-native/Libraries/Lists/FlatList', () => {
  const { jsx } = jest.requireActual('react/jsx-runtime');
  const { default: FlatList } = jest.requireActual('react-native/Libraries/Lists/FlatList');
  const overrides = { initialNumToRender: 40, updateCellsBatchingPeriod: 2 ** 31 - 1 };
  return {
    __esModule: true,
    default: (props: object) => jsx(FlatList, { ...props, ...overrides }),
  };
});
