import UiProvider from '@components/ui/UiProvider';
import RootNavigator from '@navigation/RootNavigator';
import { useSessionStore } from '@store/sessionStore';
import AppLock from './AppLock';
import ErrorBoundary from './ErrorBoundary';

export default function SessionRoot() {
  const status = useSessionStore(state => state.status);

  return (
    // The key closes every dialog when the session ends, since one can name a patient.
    <AppLock key={status}>
      <ErrorBoundary>
        <UiProvider>
          <RootNavigator />
        </UiProvider>
      </ErrorBoundary>
    </AppLock>
  );
}
