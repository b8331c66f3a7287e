// Defines crypto.getRandomValues, which nanoid needs, so it comes first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { createDeviceServices } from '@device/createDeviceServices';
import App from './App';
import { name as appName } from './app.json';

const services = createDeviceServices();

function DeviceApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => DeviceApp);
