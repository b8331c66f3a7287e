// Fails when a dependency ships native code for a platform and is not autolinked there.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import projectConfig from '../react-native.config.js';
import { runReactNative } from './runReactNative.mjs';

function hasNativeCode(packageName, platform) {
  const directory = `node_modules/${packageName}`;
  return platform === 'android'
    ? existsSync(`${directory}/android`)
    : existsSync(`${directory}/ios`) ||
        readdirSync(directory).some(name => name.endsWith('.podspec'));
}

function isLinkingDisabled(packageName, platform) {
  return projectConfig.dependencies[packageName]?.platforms[platform] === null;
}

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
const libraryNames = Object.keys(dependencies).filter(
  name => name !== 'react-native',
);
const resolvedConfig = JSON.parse(runReactNative(['config']));

for (const platform of ['ios', 'android']) {
  if (!resolvedConfig.project[platform]) {
    throw new Error(`react-native config found no ${platform} project`);
  }
  const expectedNames = libraryNames.filter(
    name => hasNativeCode(name, platform) && !isLinkingDisabled(name, platform),
  );
  const unlinkedNames = expectedNames.filter(
    name => !resolvedConfig.dependencies[name]?.platforms[platform],
  );
  if (unlinkedNames.length > 0) {
    throw new Error(
      `not autolinked on ${platform}: ${unlinkedNames.join(', ')}`,
    );
  }
  console.log(`${platform}: ${expectedNames.length} libraries autolinked`);
}
