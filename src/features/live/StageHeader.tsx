import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, StatusLabel, TextAction } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';
import { COLORS, InvertedTheme, layout, spacing } from '../../theme';
import { useConnectionLabel } from '../connect/useConnectionLabel';
import { OutputMeter } from './OutputMeter';
import type { ExitGuard } from './useExitGuard';

export const STAGE_MARGIN = spacing.md;

function ConnectionBar({ exitGuard }: { exitGuard: ExitGuard }): ReactElement {
  const { connection } = useRuntime();
  const { status, device } = useStore(connection.store);
  const label = useConnectionLabel();
  const isLost = status === 'disconnected' && device !== null;
  const isWarning = isLost || status === 'reconnecting';
  const isConnected = status === 'connected';
  return (
    <View style={[styles.bar, isWarning && styles.warningBar]}>
      <InvertedTheme isInverted={isWarning}>
        <View
          accessible
          role="status"
          aria-label={isConnected ? `Connected to ${device?.name}` : label}
          style={styles.fill}
        >
          <StatusLabel
            variant="stageLabel"
            tone="primary"
            isActive={isConnected}
            label={isConnected && device ? device.name : label}
          />
        </View>
        {isLost && (
          <TextAction
            variant="stageLabel"
            label="Reconnect"
            isUnderlined
            onPress={() => connection.reconnect()}
          />
        )}
        <TextAction
          variant="stageLabel"
          label={exitGuard.isConfirming ? 'Stay' : 'Exit'}
          onPress={exitGuard.isConfirming ? exitGuard.cancelExit : exitGuard.requestExit}
          style={styles.exit}
        />
      </InvertedTheme>
    </View>
  );
}

function TitleBar({ exitGuard }: { exitGuard: ExitGuard }): ReactElement {
  const { audioEngine, liveSession } = useRuntime();
  const setupName = useStore(liveSession.store, state => state.setupName);
  const isAudioStopped = useStore(
    audioEngine.store,
    ({ status }) => status === 'interrupted' || status === 'failed',
  );

  if (exitGuard.isConfirming) {
    return (
      <TextAction
        variant="heading"
        label="Leave Live Mode"
        leadingIcon="chevronLeft"
        onPress={exitGuard.exit}
      />
    );
  }
  if (isAudioStopped) {
    return (
      <>
        <AppText role="alert" variant="heading" numberOfLines={1} style={styles.fill}>
          Audio stopped
        </AppText>
        <TextAction
          variant="stageLabel"
          label="Restart"
          isUnderlined
          onPress={() => audioEngine.start()}
        />
      </>
    );
  }
  return (
    <>
      <AppText
        role="heading"
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.fill}
      >
        {setupName}
      </AppText>
      <OutputMeter />
    </>
  );
}

/** Warnings and the exit question replace its text in place, so they never cover or move a tile. */
export function StageHeader({ exitGuard }: { exitGuard: ExitGuard }): ReactElement {
  return (
    <View>
      <ConnectionBar exitGuard={exitGuard} />
      <View style={styles.bar}>
        <TitleBar exitGuard={exitGuard} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    height: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: STAGE_MARGIN,
  },
  warningBar: { backgroundColor: COLORS.dark.textPrimary },
  exit: { alignItems: 'flex-end' },
});
