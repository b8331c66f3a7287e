import { useState } from 'react';
import { createStore } from 'zustand';
import { OverlayContext } from '@hooks/useOverlay';

function createOverlayStore() {
  return createStore(set => ({
    elementsById: new Map(),
    setOverlay: (id, element) =>
      set(({ elementsById }) => ({
        elementsById: new Map(elementsById).set(id, element),
      })),
    removeOverlay: id =>
      set(({ elementsById }) => ({
        elementsById: new Map([...elementsById].filter(([key]) => key !== id)),
      })),
  }));
}

/** Holds the elements that `useOverlay` registers and `OverlayHost` draws. */
export default function OverlayProvider({ children }) {
  const [store] = useState(createOverlayStore);

  return <OverlayContext value={store}>{children}</OverlayContext>;
}
