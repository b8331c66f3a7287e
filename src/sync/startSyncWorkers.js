import { retryAllSyncOps } from '@database/syncOpRepository';

import { createDraftSender } from './createDraftSender';
import { createEventSocket } from './createEventSocket';
import { createPuller } from './createPuller';
import { createTaskGroup } from './createTaskGroup';
import { createUploader } from './createUploader';

const DRAFT_INPUT_TABLE_NAMES = ['draft_requests', 'encounters', 'sync_ops'];

/** Starts uploads, pulls, draft requests and the WebSocket for one period online. */
export function startSyncWorkers({
  database,
  api,
  services,
  getToken,
  setState,
}) {
  const taskGroup = createTaskGroup();
  const context = {
    database,
    api: api.withSignal(taskGroup.signal),
    taskGroup,
  };

  const draftSender = createDraftSender({
    ...context,
    deviceInfo: services.deviceInfo,
  });
  const uploader = createUploader({
    ...context,
    onRecover: draftSender.retryTransientFailures,
  });
  const puller = createPuller({
    ...context,
    uploader,
    setState,
    onRecover: retryFailures,
  });
  const eventSocket = createEventSocket({
    services,
    getToken,
    // The server is reachable, and changes made while disconnected sent no event.
    onOpen: syncNow,
    onMessage: puller.pullChanges,
    // The pull's 401 tells a revoked session from a deleted account.
    onSessionEnd: puller.pullChanges,
  });

  async function retryFailures() {
    await taskGroup.runTask(() => retryAllSyncOps(database));
    await draftSender.retryTransientFailures();
  }

  async function syncNow() {
    await retryFailures();
    draftSender.sendDueRequests();
    uploader.startUploads();
    await puller.pullChangesAndProfile();
  }

  function reconnect() {
    eventSocket.connect();
    syncNow();
  }

  const unsubscribeDatabase = database.subscribe(tableNames => {
    if (tableNames.has('sync_ops')) {
      uploader.startUploads();
    }
    if (DRAFT_INPUT_TABLE_NAMES.some(name => tableNames.has(name))) {
      draftSender.sendDueRequests();
    }
  });
  const unsubscribeAppState = services.appState.subscribe(state => {
    // A suspended app's socket can die without a close event.
    if (state === 'active') {
      reconnect();
    }
  });
  reconnect();

  return {
    syncNow,
    stop() {
      unsubscribeDatabase();
      unsubscribeAppState();
      eventSocket.disconnect();
      return taskGroup.stop();
    },
  };
}
