import { AppRegistry } from 'react-native';
import App from '../../App';
import { name as appName } from '../../app.json';
import { createPreviewServices } from './createPreviewServices';
import { loadFonts } from './loadFonts';

async function startPreview() {
  const [services] = await Promise.all([createPreviewServices(), loadFonts()]);
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    initialProps: { services },
    rootTag: document.getElementById('root'),
  });
}

startPreview();
