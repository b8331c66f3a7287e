import { createScriptedRecognizer } from '../../dev/speech/createScriptedRecognizer';
import { openNewEncounter, startRecording } from './app/userActions';
import { createTestServices } from './createTestServices';
import { buildUser } from './factories';
import { renderApp } from './renderApp';

/** Launches the app offline, and starts recording "JD, room 4" in English and Spanish. Resolves to `services`. */
export async function renderRecording() {
  const services = createTestServices();
  services.recognizer = createScriptedRecognizer(services);
  await renderApp({
    services,
    user: buildUser({ spokenLanguages: ['en', 'es'] }),
  });
  await openNewEncounter();
  await startRecording();
  return services;
}
