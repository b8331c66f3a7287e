import { createApi } from '@api/createApi';
import { openDatabase } from '@database/openDatabase';
import { saveServerUser } from '@database/userRepository';
import { createSyncEngine } from '@sync/createSyncEngine';

import { createFakeAppState } from '../../../dev/standIns/createFakeAppState';
import { createFakeDeviceInfo } from '../../../dev/standIns/createFakeDeviceInfo';
import { createFakeNetwork } from '../../../dev/standIns/createFakeNetwork';
import { createSqlJsDatabase } from '../../../dev/standIns/createSqlJsDatabase';

/** Opens a socket that never connects, so that only the test causes a pull. */
const openSilentSocket = () => ({ close() {} });

function mapValues(object, mapValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]),
  );
}

function interceptApi(api, handleCall) {
  return {
    withSignal: signal =>
      mapValues(api.withSignal(signal), service =>
        mapValues(
          service,
          (method, name) =>
            async (...args) =>
              handleCall({ name, args, signal, send: () => method(...args) }),
        ),
      ),
  };
}

/**
 * Starts the real database, API client and sync engine of one device, offline.
 * The engine's API calls are listed in `calls`. To inject a fault, set
 * `interceptors[methodName]` or `interceptors.default` to a function of
 * `{name, args, signal, send}`, where `send()` makes the real request.
 */
export async function createSyncDevice({
  baseUrl,
  token,
  user,
  getNowMs,
  openSocket = openSilentSocket,
}) {
  const storage = createSqlJsDatabase();
  const services = {
    apiBaseUrl: baseUrl,
    appState: createFakeAppState(),
    deviceInfo: createFakeDeviceInfo(),
    network: createFakeNetwork(false),
    openSocket,
  };
  const device = { ...services, token, calls: [], interceptors: {} };
  const getToken = () => device.token;
  const api = createApi({ baseUrl, getToken, onUnauthorized() {} });

  function handleCall(call) {
    device.calls.push(call);
    const interceptor =
      device.interceptors[call.name] ?? device.interceptors.default;
    return interceptor ? interceptor(call) : call.send();
  }

  async function start() {
    const connection = await storage.open();
    device.database = await openDatabase({ connection, getNowMs });
    await saveServerUser(device.database, user);
    device.engine = createSyncEngine({
      database: device.database,
      api: interceptApi(api, handleCall),
      services,
      getToken,
    });
    await device.engine.start();
  }

  async function stop() {
    await device.engine.stop();
    await device.database.close();
  }

  await start();
  return Object.assign(device, {
    api,
    stop,
    async restart() {
      await stop();
      await start();
    },
    /** Goes online, uploads and pulls. */
    sync() {
      services.network.setOnline(true);
      return device.engine.syncNow();
    },
    listCalls: name => device.calls.filter(call => call.name === name),
  });
}
