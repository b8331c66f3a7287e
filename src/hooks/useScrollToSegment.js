import { useEffect, useEffectEvent } from 'react';

// The row stops this far down the list, so what was said before it shows.
const VIEW_POSITION = 0.3;
const MAX_SCROLL_COUNT = 6;

/** FlashList scrolls by estimated row heights and then measures them, which moves the row at `index`. */
async function scrollUntilStable(list, index, signal) {
  for (let count = 0; count < MAX_SCROLL_COUNT; count++) {
    const previousOffset = list.getLayout(index)?.y;
    await list.scrollToIndex({ index, viewPosition: VIEW_POSITION });
    if (signal.aborted || list.getLayout(index)?.y === previousOffset) {
      return;
    }
  }
}

/** Scrolls the FlashList `list` once for each `target` object, as soon as `rows` has `target.segmentId`. */
export function useScrollToSegment(list, rows, target) {
  const index = rows.findIndex(({ id }) => id === target?.segmentId);
  const canScroll = list !== null && index >= 0;
  const startScroll = useEffectEvent(signal =>
    scrollUntilStable(list, index, signal),
  );

  useEffect(() => {
    const controller = new AbortController();
    if (canScroll) {
      startScroll(controller.signal);
    }
    return () => controller.abort();
  }, [canScroll, target]);
}
