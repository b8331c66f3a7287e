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

/**
 * Speaks the English text of `lines` (`[{speaker, en}]`).
 * Returns `{samples, wavBytes, utterances: [{text, startMs, endMs}]}`.
 */
export async function synthesizeVisit({
  lines = SCRIPTED_VISIT,
  pauseMs = 600,
} = {}) {
  const clips = [];
  for (const { speaker, en: text } of lines) {
    clips.push({ text, samples: await synthesizeSpeech(text, speaker) });
  }
  const visit = joinClips(clips, pauseMs);
  return { ...visit, wavBytes: encodeWav(visit.samples) };
}
