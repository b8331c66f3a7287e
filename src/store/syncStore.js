import { create } from 'zustand';

export const useSyncStore = create(() => ({
  isOnline: true,
  isRestoring: false,
  restoredEncounterCount: 0,
}));
