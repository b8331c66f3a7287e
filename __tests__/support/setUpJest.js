import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { PHONE_SIZE, setWindowSize } from './setWindowSize';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Screens wait for real SQLite and a real server, on machines that may be busy.
configure({ asyncUtilTimeout: 20000 });

beforeEach(() => setWindowSize(PHONE_SIZE));
