import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

const DURATION_MS = 180;
const START_OFFSET = 16;

/** Returns an animated style that fades a view in and moves it up when the caller mounts. */
export function useEntranceStyle() {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [START_OFFSET, 0],
  });
  return { opacity: progress, transform: [{ translateY }] };
}
