import { useEffect, useImperativeHandle, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';
import { spacing } from '@theme';

/** Returns the distance to scroll so that `input` ends inside `viewport` without its top leaving it. */
function getScrollDistance(input, viewport) {
  return Math.min(
    input.bottom + spacing.xxxl - viewport.bottom,
    input.top - viewport.top,
  );
}

/** A `ScrollView` that scrolls its focused input into view once the keyboard has reduced its height. */
export default function FormScrollView({ ref, ...scrollViewProps }) {
  const scrollViewRef = useRef(null);
  useImperativeHandle(ref, () => scrollViewRef.current);

  useEffect(() => {
    const scrollToFocusedInput = () => {
      const input = TextInput.State.currentlyFocusedInput();
      const viewport = scrollViewRef.current?.getNativeScrollRef();
      if (!input || !viewport?.contains(input)) {
        return;
      }
      const distance = getScrollDistance(
        input.getBoundingClientRect(),
        viewport.getBoundingClientRect(),
      );
      if (distance > 0) {
        scrollViewRef.current.scrollTo({ y: viewport.scrollTop + distance });
      }
    };
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      scrollToFocusedInput,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
    />
  );
}
