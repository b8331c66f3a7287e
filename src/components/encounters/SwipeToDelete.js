import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Icon from '@components/ui/Icon';
import Text from '@components/ui/Text';
import Touchable from '@components/ui/Touchable';
import { createThemedStyles, radii, spacing } from '@theme';

const ACTION_WIDTH = 88;
const OPEN_OFFSET = -(ACTION_WIDTH + spacing.sm);
const ACTIVATION_DISTANCE = 12;

/**
 * A swipe to the left reveals a Delete button under `children({isRevealed})`.
 * The row closes when the list recycles it for another `rowId`.
 */
export default function SwipeToDelete({ rowId, onDelete, children }) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const [translateX] = useState(() => new Animated.Value(0));
  const [isRevealed, setIsRevealed] = useState(false);
  const restOffsetRef = useRef(0);

  useLayoutEffect(() => {
    restOffsetRef.current = 0;
    translateX.setValue(0);
    setIsRevealed(false);
  }, [rowId, translateX]);

  const animateToOffset = offset => {
    restOffsetRef.current = offset;
    Animated.timing(translateX, {
      toValue: offset,
      duration: 160,
      useNativeDriver: true,
    }).start(({ finished }) => finished && setIsRevealed(offset !== 0));
  };
  const getDragOffset = ({ translationX }) =>
    Math.max(OPEN_OFFSET, Math.min(0, restOffsetRef.current + translationX));

  const panGesture = usePanGesture({
    testID: `swipe-${rowId}`,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => setIsRevealed(true),
    onUpdate: event => translateX.setValue(getDragOffset(event)),
    onDeactivate: event =>
      animateToOffset(getDragOffset(event) < OPEN_OFFSET / 2 ? OPEN_OFFSET : 0),
  });

  const handleDelete = () => {
    animateToOffset(0);
    onDelete();
  };

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false}>
        {isRevealed && (
          <Touchable
            aria-label={t('delete')}
            onPress={handleDelete}
            style={styles.action}
          >
            <Icon name="trash-can-outline" color="onDanger" />
            <Text
              variant="smallStrong"
              color="onDanger"
              maxFontSizeMultiplier={1.3}
            >
              {t('delete')}
            </Text>
          </Touchable>
        )}
        <Animated.View style={{ transform: [{ translateX }] }}>
          {children({ isRevealed })}
          {isRevealed && (
            <Pressable
              aria-hidden
              onPress={() => animateToOffset(0)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  action: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
}));
