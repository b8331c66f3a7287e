import { createClient } from './createClient';
import { createAuthService } from './services/authService';
import { createEncounterService } from './services/encounterService';
import { createNoteService } from './services/noteService';
import { createProfileService } from './services/profileService';
import { createSegmentService } from './services/segmentService';
import { createSessionService } from './services/sessionService';
import { createSpeechModelService } from './services/speechModelService';
import { createSyncService } from './services/syncService';

function createServices(client) {
  return {
    auth: createAuthService(client),
    encounters: createEncounterService(client),
    notes: createNoteService(client),
    profile: createProfileService(client),
    segments: createSegmentService(client),
    sessions: createSessionService(client),
    speechModels: createSpeechModelService(client),
    sync: createSyncService(client),
  };
}

/** `onUnauthorized(errorCode)` is called when the server ends the current session. */
export function createApi({ baseUrl, getToken, onUnauthorized }) {
  const client = createClient({ baseUrl, getToken, onUnauthorized });
  return {
    ...createServices(client),
    /** Returns the same services, with every request cancelled by `signal`. */
    withSignal: signal =>
      createServices({
        sendRequest: config => client.sendRequest({ ...config, signal }),
      }),
  };
}
