import { create } from 'zustand';

/** The recorder's state. The runtime fills it before the first screen renders. */
export const useRecordingStore = create(() => ({}));
