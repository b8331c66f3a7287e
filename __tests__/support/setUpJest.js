import { configure } from '@testing-library/react-native';
import './mockNativeViews';

// Screens wait for real SQLite and a real server, on machines that may be busy.
configure({ asyncUtilTimeout: 20000 });
