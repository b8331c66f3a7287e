import { create } from 'zustand';

/** The download state of each language's speech model, by base language. */
export const useSpeechModelStore = create(() => ({ languages: {} }));
