import { useLayoutEffect } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import LaunchView from '@components/app/LaunchView';
import SessionRoot from '@components/app/SessionRoot';
import { setInterfaceLanguage } from '@config/i18n';
import RuntimeProvider from '@runtime/RuntimeProvider';
import { createThemedStyles, useTheme } from '@theme';

const renderLaunchView = ({ error, retry }) => (
  <LaunchView error={error} onRetry={retry} />
);

export default function App({ services }) {
  const styles = useStyles();
  const { isDark } = useTheme();

  useLayoutEffect(() => {
    const applyDeviceLanguage = () =>
      setInterfaceLanguage(services.deviceInfo.getLanguageTags());
    applyDeviceLanguage();
    // Android changes the language without restarting the app.
    return services.appState.subscribe(applyDeviceLanguage);
  }, [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <RuntimeProvider services={services} renderFallback={renderLaunchView}>
          <SessionRoot />
        </RuntimeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(colors => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
