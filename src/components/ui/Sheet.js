import { StyleSheet } from 'react-native';
import { useOverlay } from '@hooks/useOverlay';
import { useLayout } from '@theme';
import Backdrop from './Backdrop';
import SheetPanel from './SheetPanel';

/**
 * A bottom sheet, centered on a tablet. `children` and `footer` mount under `OverlayProvider`, so they
 * have no navigation context, and receive new props one commit late. A controlled text input must
 * therefore read its value inside `children` (own state, or a `Controller`), or its cursor jumps.
 */
export default function Sheet({ isVisible = true, onClose, ...panelProps }) {
  const { isTablet } = useLayout();

  useOverlay(
    isVisible ? (
      <Backdrop
        onDismiss={onClose}
        style={isTablet ? styles.centered : styles.bottom}
      >
        <SheetPanel isCentered={isTablet} onClose={onClose} {...panelProps} />
      </Backdrop>
    ) : null,
  );

  return null;
}

const styles = StyleSheet.create({
  bottom: { justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
});
