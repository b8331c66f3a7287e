import { create } from 'zustand';

export const useSessionStore = create(() => ({
  status: 'signedOut',
  // The owner of the data on this phone. It remains after a 401.
  user: null,
  isSessionExpired: false,
  // True when the token came from the keychain instead of a sign-in.
  isRestoredSession: false,
}));
