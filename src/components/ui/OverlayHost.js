import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { OverlayContext } from '@hooks/useOverlay';

/**
 * Draws sheets and dialogs above `children`, in the order in which they opened.
 * They are views and not `Modal`s: iOS cannot present two sibling modals, and the lock could not cover one.
 */
export default function OverlayHost({ children }) {
  const { elementsById } = useStore(useContext(OverlayContext));
  const overlayCount = elementsById.size;

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={overlayCount > 0}
        style={styles.content}
      >
        {children}
      </View>
      {[...elementsById].map(([id, element], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < overlayCount - 1}
          style={StyleSheet.absoluteFill}
        >
          {element}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
