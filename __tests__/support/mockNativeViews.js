import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { PHONE_SIZE, setWindowSize } from './setWindowSize';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => setWindowSize(PHONE_SIZE));
