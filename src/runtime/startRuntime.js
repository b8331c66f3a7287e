import i18next from 'i18next';
import { createApi } from '@api/createApi';
import { createSpeechPipeline } from '@recording/createSpeechPipeline';
import { createSyncEngine } from '@sync/createSyncEngine';
import { connectStores } from './connectStores';
import { createAccount } from './createAccount';
import { createSession } from './createSession';
import { openEncryptedDatabase } from './openEncryptedDatabase';
import { createQueryClient, invalidateTables } from './queryClient';
import { runWhileSignedIn } from './runWhileSignedIn';

async function emptyTemporaryDirectory(fileSystem) {
  await fileSystem.remove(fileSystem.temporaryDirectory);
  await fileSystem.makeDirectory(fileSystem.temporaryDirectory);
}

const getNotificationText = () => ({
  title: i18next.t('recording:notification.title'),
  description: i18next.t('recording:notification.description'),
});

/**
 * Creates and connects the objects that outlive every screen. `signInResult`
 * signs in the user for whom the previous user's data was just erased.
 */
export async function startRuntime({ services, signInResult, eraseDevice }) {
  await emptyTemporaryDirectory(services.fileSystem);
  const database = await openEncryptedDatabase(services);

  const session = createSession({ database, keychain: services.keychain });
  const { getToken } = session;
  const api = createApi({
    baseUrl: services.apiBaseUrl,
    getToken,
    onUnauthorized(errorCode) {
      if (getToken() === null) {
        return;
      }
      if (errorCode === 'account_deleted') {
        session.close();
        eraseDevice();
      } else {
        session.expire();
      }
    },
  });
  const syncEngine = createSyncEngine({ database, api, services, getToken });
  const speechPipeline = createSpeechPipeline({
    services,
    database,
    api,
    getNotificationText,
  });
  const { recorder, transcriptionQueue, speechModels, audioStorage } =
    speechPipeline;

  try {
    await speechPipeline.start();
    await (signInResult ? session.begin(signInResult) : session.restore());
  } catch (error) {
    await speechPipeline.stop();
    await database.close();
    throw error;
  }

  const queryClient = createQueryClient();
  const cleanupFunctions = [
    database.subscribe(tableNames => invalidateTables(queryClient, tableNames)),
    connectStores({ services, database, recorder, speechModels, syncEngine }),
    runWhileSignedIn({ services, api, session, speechModels, syncEngine }),
    session.close,
    speechPipeline.stop,
  ];

  return {
    services,
    database,
    api,
    queryClient,
    account: createAccount({
      services,
      database,
      api,
      session,
      recorder,
      eraseDevice,
    }),
    syncEngine,
    recorder,
    transcriptionQueue,
    speechModels,
    audioStorage,
    async stop() {
      // A part that fails to stop must not prevent a wipe.
      await Promise.allSettled(cleanupFunctions.map(cleanUp => cleanUp()));
      queryClient.clear();
      await database.close();
    },
  };
}
