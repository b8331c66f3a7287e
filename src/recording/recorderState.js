import { createStore } from 'zustand/vanilla';

export const IDLE_STATE = {
  encounterId: null,
  /** 'idle', 'recording' or 'paused'. */
  status: 'idle',
  activeLanguage: null,
  elapsedMs: 0,
  /** The microphone's level, from 0 to 1. */
  level: 0,
};

export function createRecorderStore() {
  return createStore(() => ({
    ...IDLE_STATE,
    /** `[{id, encounterId, startMs, endMs, language, speaker, text}]`. */
    partialResults: [],
    /** `{kind: 'interrupted' | 'durationLimit' | 'storageFull', encounterId}`. */
    notice: null,
  }));
}
