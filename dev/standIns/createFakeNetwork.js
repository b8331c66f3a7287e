import { createStore } from 'zustand/vanilla';

export function createFakeNetwork(isInitiallyOnline = true) {
  const store = createStore(() => isInitiallyOnline);
  return {
    subscribe(listener) {
      listener(store.getState());
      return store.subscribe(isOnline => listener(isOnline));
    },
    setOnline: isOnline => store.setState(isOnline),
  };
}
