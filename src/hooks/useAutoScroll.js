import { useRef, useState } from 'react';

const END_THRESHOLD = 48;

/** Keeps a list at its end as it grows, until the user scrolls up. Spread `listProps` on the list. */
export function useAutoScroll(hasRows) {
  const listRef = useRef(null);
  const previousScrollRef = useRef({ offset: 0, contentHeight: 0 });
  const [isFollowing, setIsFollowing] = useState(true);

  const scrollToEnd = () => listRef.current?.scrollToEnd({ animated: false });

  const handleSizeChange = () => {
    if (isFollowing && hasRows) {
      scrollToEnd();
    }
  };

  const handleScroll = ({ nativeEvent }) => {
    const offset = nativeEvent.contentOffset.y;
    const contentHeight = nativeEvent.contentSize.height;
    const distanceToEnd =
      contentHeight - nativeEvent.layoutMeasurement.height - offset;
    // Shrinking content lowers the offset too, when segments replace partial results.
    const hasScrolledUp =
      offset < previousScrollRef.current.offset &&
      contentHeight === previousScrollRef.current.contentHeight;
    previousScrollRef.current = { offset, contentHeight };

    if (distanceToEnd <= END_THRESHOLD) {
      setIsFollowing(true);
    } else if (hasScrolledUp) {
      setIsFollowing(false);
    }
  };

  return {
    isFollowing,
    resumeFollowing() {
      setIsFollowing(true);
      scrollToEnd();
    },
    listProps: {
      ref: listRef,
      onContentSizeChange: handleSizeChange,
      onLayout: handleSizeChange,
      onScroll: handleScroll,
    },
  };
}
