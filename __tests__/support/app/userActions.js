import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BUFFER_SAMPLE_COUNT } from '../../../dev/speech/createPlaybackMicrophone';
import { createScriptedRecognizer } from '../../../dev/speech/createScriptedRecognizer';
import { synthesizeScriptedAudio } from '../../../dev/speech/scriptedAudio';
import { createMemoryFileSystem } from '../../../dev/standIns/createMemoryFileSystem';
import { createTestServices } from '../createTestServices';
import { pressButton, pressByRole } from '../pressByRole';
import { launchApp } from '../renderApp';

export const AI_BANNER = 'AI draft — review before use.';
export const EMPTY_LIST_TEXT = 'No encounters yet — tap New encounter.';

export const generateEmail = () => `${randomUUID()}@example.com`;

export async function typeText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Launches a fresh install that talks to `server` and has the scripted Recognizer. */
export async function installApp(server, overrides) {
  const fileSystem = createMemoryFileSystem();
  const services = createTestServices({
    apiBaseUrl: server.baseUrl,
    fileSystem,
    recognizer: createScriptedRecognizer({ fileSystem }),
    ...overrides,
  });
  await launchApp(services);
  return services;
}

export async function signIn(server, email) {
  await typeText('Work e-mail', email);
  await pressButton('Send code');
  await screen.findByLabelText('Six-digit code');
  await typeText('Six-digit code', await server.getSignInCode(email));
}

export async function saveProfile() {
  await typeText('Display name', 'Dana Lee');
  await pressByRole('radio', 'MD');
  await pressButton('Save and continue');
}

/** Installs the app and signs up a new user. Ends on Encounters. */
export async function signUp(server, overrides) {
  const email = generateEmail();
  const services = await installApp(server, overrides);
  await signIn(server, email);
  await saveProfile();
  await screen.findByText(EMPTY_LIST_TEXT);
  return { services, email };
}

export async function openNewEncounter(patientLabel = 'JD, room 4') {
  await pressButton('New encounter');
  await typeText('Patient label', patientLabel);
}

export async function startRecording() {
  await pressButton('Start');
  await screen.findByRole('button', { name: 'Pause' });
}

export function playSamples(services, samples) {
  return act(() => {
    for (let start = 0; start < samples.length; start += BUFFER_SAMPLE_COUNT) {
      services.microphone.emitSamples(
        samples.slice(start, start + BUFFER_SAMPLE_COUNT),
      );
    }
  });
}

/** Plays lines of the scripted visit, by default all of them. */
export function speakLines(services, lineRange) {
  return playSamples(services, synthesizeScriptedAudio(lineRange));
}

/** Records an encounter from Encounters. Ends on its Notes tab when it is ready. */
export async function recordEncounter(
  services,
  samples = synthesizeScriptedAudio(),
) {
  await openNewEncounter();
  await startRecording();
  await playSamples(services, samples);
  await pressButton('Stop');
  await screen.findByRole('tab', { name: 'Notes' });
  await screen.findByText('Ready');
}

export const setOnline = (services, isOnline) =>
  act(() => services.network.setOnline(isOnline));
