import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState, ErrorBoundary, Page } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ThemeProvider } from '../../theme';
import { Stage } from './Stage';
import { useExitGuard } from './useExitGuard';

interface LiveModeProps {
  setupId: string;
  slotIndex?: number;
}

export function LiveMode({ setupId, slotIndex }: LiveModeProps): ReactElement {
  const { liveSession, setupCollection } = useRuntime();
  // A snapshot: no later change to the stored setup may restart a performance.
  const [setup] = useState(() => setupCollection.store.getState().documents.get(setupId));
  const isReady = useStore(liveSession.store, state => state.status === 'ready');
  const exitGuard = useExitGuard(isReady);

  useEffect(() => {
    if (setup) {
      void liveSession.open(setup, slotIndex);
      return () => liveSession.close();
    }
  }, [liveSession, setup, slotIndex]);

  return (
    <ThemeProvider scheme="dark">
      <StatusBar barStyle="light-content" />
      {/* Inside the component that owns the session, so that a rendering error leaves the slots playing. */}
      <ErrorBoundary onLeave={exitGuard.exit}>
        <Page isScrollable={false} hasMargins={false}>
          {setup ? (
            <Stage exitGuard={exitGuard} />
          ) : (
            <EmptyState
              title="This setup is no longer here"
              action={{ label: 'Go back', onPress: exitGuard.exit }}
            />
          )}
        </Page>
      </ErrorBoundary>
    </ThemeProvider>
  );
}
