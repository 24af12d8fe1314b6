import { startTransition, useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, EmptyState, ProgressBar } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';
import { spacing } from '../../theme';
import { clamp } from '../../utilities/clamp';
import { OnScreenKeyboard } from '../keyboard/OnScreenKeyboard';
import { EmptyStateDrawing } from '../soundDrawing';
import { MidiLearnPanel } from './MidiLearnPanel';
import { QuickControls } from './QuickControls';
import { StageActions } from './StageActions';
import { STAGE_MARGIN, StageHeader } from './StageHeader';
import { TileGrid } from './TileGrid';
import type { ExitGuard } from './useExitGuard';

/** In a shorter portrait window, the keyboard or the learn panel replaces the quick controls. */
const MIN_FULL_LAYOUT_HEIGHT = 700;
/** The least width that fits the row of actions, and the most that the sliders can use. */
const SIDE_COLUMN_WIDTH_RANGE = [296, 320] as const;

function LoadingProgress(): ReactElement {
  const { liveSession } = useRuntime();
  const progress = useStore(liveSession.store, state => state.loadProgress);
  return (
    <View style={styles.loading}>
      <View style={styles.loadingDrawing}>
        <EmptyStateDrawing />
      </View>
      <AppText variant="subheading" style={styles.loadingTitle}>
        Getting every sound ready
      </AppText>
      <ProgressBar label="Loading sounds" progress={progress} />
    </View>
  );
}

export function Stage({ exitGuard }: { exitGuard: ExitGuard }): ReactElement {
  const { liveSession } = useRuntime();
  // The slots already play while the controls mount, so every large render here runs in slices.
  const status = useDeferredValue(useStore(liveSession.store, state => state.status));
  const { width, height } = useWindowDimensions();
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(false);
  const [isLearnPanelVisible, setIsLearnPanelVisible] = useState(false);
  const header = <StageHeader exitGuard={exitGuard} />;

  if (status !== 'ready') {
    return (
      <>
        {header}
        {status === 'unplayable' ? (
          <EmptyState
            drawing={<EmptyStateDrawing />}
            title="No sound in this setup can be played"
            message="Open the setup to see what each slot needs."
            action={{ label: 'Go back', onPress: exitGuard.exit }}
          />
        ) : (
          <LoadingProgress />
        )}
      </>
    );
  }

  const mainArea = isLearnPanelVisible ? <MidiLearnPanel /> : <TileGrid />;
  const keyboard = isKeyboardVisible && <OnScreenKeyboard />;
  const actions = (
    <StageActions
      isKeyboardVisible={isKeyboardVisible}
      isLearnPanelVisible={isLearnPanelVisible}
      onToggleKeyboard={() => startTransition(() => setIsKeyboardVisible(isVisible => !isVisible))}
      onToggleLearnPanel={() =>
        startTransition(() => setIsLearnPanelVisible(isVisible => !isVisible))
      }
    />
  );

  if (width > height) {
    return (
      <>
        <View style={styles.columns}>
          <View style={styles.mainColumn}>{mainArea}</View>
          <View style={{ width: clamp(width / 2, ...SIDE_COLUMN_WIDTH_RANGE) }}>
            {header}
            <View style={[styles.fill, styles.margins]}>
              <View style={styles.centered}>{!isKeyboardVisible && <QuickControls />}</View>
              {actions}
            </View>
          </View>
        </View>
        {keyboard}
      </>
    );
  }

  const hasRoomForControls =
    height >= MIN_FULL_LAYOUT_HEIGHT || !(isKeyboardVisible || isLearnPanelVisible);
  return (
    <>
      {header}
      <View style={[styles.fill, styles.margins, styles.mainArea]}>{mainArea}</View>
      <View style={styles.margins}>{hasRoomForControls && <QuickControls />}</View>
      {keyboard}
      <View style={styles.margins}>{actions}</View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { flex: 1, justifyContent: 'center' },
  margins: { paddingHorizontal: STAGE_MARGIN },
  mainArea: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  loading: { flex: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
  loadingDrawing: { alignItems: 'center' },
  loadingTitle: { textAlign: 'center' },
  columns: { flex: 1, flexDirection: 'row', gap: spacing.xs, paddingVertical: spacing.sm },
  mainColumn: { flex: 1, paddingLeft: spacing.sm },
});
