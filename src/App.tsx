import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DeferredMount, EmptyState, Page } from './components';
import { EmptyStateDrawing } from './features/soundDrawing';
import { RootNavigator } from './navigation/RootNavigator';
import type { Runtime } from './runtime/createRuntime';
import { RuntimeContext } from './runtime/RuntimeContext';
import type { RuntimeLoader } from './runtime/runtimeLoader';
import { ThemeProvider } from './theme';

interface AppProps {
  loadRuntime: RuntimeLoader;
}

function AppContent({ loadRuntime }: AppProps): ReactElement {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const startRuntime = useCallback(() => {
    setHasFailed(false);
    loadRuntime().then(setRuntime, () => setHasFailed(true));
  }, [loadRuntime]);
  useEffect(startRuntime, [startRuntime]);

  if (runtime) {
    return (
      <RuntimeContext value={runtime}>
        <DeferredMount placeholder={<Page />}>
          <RootNavigator />
        </DeferredMount>
      </RuntimeContext>
    );
  }
  return (
    <Page>
      {hasFailed && (
        <EmptyState
          drawing={<EmptyStateDrawing />}
          title="Versine could not start"
          message="Nothing has been lost. Check that the phone has free space and that the app is up to date."
          action={{ label: 'Try again', onPress: startRuntime }}
        />
      )}
    </Page>
  );
}

export function App({ loadRuntime }: AppProps): ReactElement {
  const isDark = useColorScheme() === 'dark';
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <ThemeProvider scheme={isDark ? 'dark' : 'light'}>
          <AppContent loadRuntime={loadRuntime} />
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
