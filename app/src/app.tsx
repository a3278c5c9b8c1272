import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/error-boundary';
import { colors } from './components/theme';
import type { OpenDatabase } from './database/database';
import type { Services } from './domain/services';
import { RootNavigator } from './navigation/root-navigator';
import { FailureScreen } from './screens/failure/failure-screen';
import { AppStoreContext } from './state/store-context';
import { useStartup } from './state/use-startup';

interface AppProps {
  services: Services;
  openDatabase: OpenDatabase;
}

export function App(props: AppProps): ReactElement {
  return (
    <SafeAreaProvider style={styles.root}>
      <KeyboardProvider preload={false}>
        <StatusBar style="light" />
        <AppContent {...props} />
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}

function AppContent({ services, openDatabase }: AppProps): ReactElement | null {
  const startup = useStartup(services, openDatabase);
  // If a font fails to load, the system font takes its place.
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
  });
  const isLoading = startup.status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) services.systemUi.hideSplashScreen();
  }, [isLoading, services]);

  if (isLoading) return null;
  if (startup.status === 'failed')
    return <FailureScreen stage="startup" onRetry={startup.retryStartup} />;
  return (
    <ErrorBoundary
      onError={services.monitoring.reportError}
      renderFallback={(retryRender) => <FailureScreen stage="render" onRetry={retryRender} />}
    >
      <AppStoreContext value={startup.appStore}>
        <RootNavigator />
      </AppStoreContext>
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  root: { backgroundColor: colors.background },
});
