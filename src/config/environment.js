import { API_BASE_URL } from '@env';
import { NativeModules } from 'react-native';
import { parseApiBaseUrl } from './parseApiBaseUrl';

const DEV_SERVER_PORT = 8080;

/** Metro's host is the development computer, as this simulator, emulator or phone reaches it. */
function getDevServerUrl() {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  const metroHost = /^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1] ?? 'localhost';
  return `http://${metroHost}:${DEV_SERVER_PORT}`;
}

export function getApiBaseUrl() {
  if (__DEV__ && !API_BASE_URL) {
    return getDevServerUrl();
  }
  return parseApiBaseUrl(API_BASE_URL, { isHttpAllowed: __DEV__ });
}
