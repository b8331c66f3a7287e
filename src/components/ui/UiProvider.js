import ConfirmProvider from './ConfirmProvider';
import OverlayHost from './OverlayHost';
import OverlayProvider from './OverlayProvider';
import SnackbarProvider from './SnackbarProvider';

/** Provides what `Sheet`, `Dialog`, `useConfirm` and `useSnackbar` need. */
export default function UiProvider({ children }) {
  return (
    <SnackbarProvider>
      <OverlayProvider>
        <ConfirmProvider>
          <OverlayHost>{children}</OverlayHost>
        </ConfirmProvider>
      </OverlayProvider>
    </SnackbarProvider>
  );
}
