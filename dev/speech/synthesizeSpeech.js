import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { encodeWav } from '@utils/wav';

import { parseWavFile } from './parseWavFile';
import { joinClips } from './sampleArrays';
import { SCRIPTED_VISIT } from './scriptedVisit';

const VOICES = { clinician: 'rms', patient: 'slt' };
const PAUSE_MS = 600;

/** Returns the samples of `text`, spoken by flite in the voice of `speaker`. */
export async function synthesizeSpeech(text, speaker = 'clinician') {
  const directory = await mkdtemp(path.join(tmpdir(), 'windrow-flite-'));
  const filePath = path.join(directory, 'speech.wav');
  const fliteArguments = [
    '-voice',
    VOICES[speaker],
    '-t',
    text,
    '-o',
    filePath,
  ];
  try {
    await promisify(execFile)('flite', fliteArguments);
    return parseWavFile(await readFile(filePath));
  } catch (cause) {
    throw new Error('flite failed; check that it is installed', { cause });
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Returns `[{text, samples}]` for the English lines of the scripted visit. */
export async function synthesizeClips() {
  const clips = [];
  for (const { speaker, en: text } of SCRIPTED_VISIT) {
    clips.push({ text, samples: await synthesizeSpeech(text, speaker) });
  }
  return clips;
}

/** Returns `{samples, wavBytes, utterances: [{text, startMs, endMs}]}` for the scripted visit. */
export async function synthesizeVisit() {
  const visit = joinClips(await synthesizeClips(), PAUSE_MS);
  return { ...visit, wavBytes: encodeWav(visit.samples) };
}
