import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { AppText } from '../../components';
import type { LoadedSlot } from '../../live/loadSetupSlots';
import { useRuntime } from '../../runtime/RuntimeContext';
import { COLORS, layout, ThemeProvider } from '../../theme';
import { SoundDrawing } from '../soundDrawing';
import { computeTileMetrics, TILE_LINE_HEIGHT_RATIO, type TileSize } from './tileLayout';

const ACTIVATE_ACTIONS = [{ name: 'activate' }];

interface SlotTileProps extends TileSize {
  slot: LoadedSlot;
}

/** Subscribes to its own active state, so that a switch re-renders only the two tiles involved. */
function TileFace({ slot, width, height }: SlotTileProps): ReactElement {
  const { liveSession } = useRuntime();
  const isActive = useStore(liveSession.store, state => state.activeIndex === slot.index);
  const scheme = isActive ? 'light' : 'dark';
  const isPlayable = slot.slotSound !== null;
  const tone = isPlayable ? 'primary' : 'secondary';
  const { padding, numberFontSize, nameFontSize, nameLineCount, drawingSize } = computeTileMetrics({
    width,
    height,
  });
  const { engineParams, baseSound } = slot.resolvedSound;
  return (
    <View
      accessible
      role="radio"
      aria-label={`${slot.index + 1}, ${slot.name}${isPlayable ? '' : ', unavailable'}`}
      aria-checked={isActive}
      aria-disabled={!isPlayable}
      accessibilityActions={ACTIVATE_ACTIONS}
      onAccessibilityAction={() => liveSession.selectSlot(slot.index)}
      style={[
        styles.face,
        !isPlayable && styles.unavailableFace,
        isActive && styles.activeFace,
        { width, height, padding },
      ]}
    >
      <ThemeProvider scheme={scheme}>
        {engineParams && drawingSize > 0 && (
          <View style={[styles.drawing, { top: padding, right: padding }]}>
            <SoundDrawing
              engineParams={engineParams}
              category={baseSound.category}
              size={drawingSize}
              isMuted={!isPlayable}
            />
          </View>
        )}
        <AppText
          variant="title"
          tone={tone}
          allowFontScaling={false}
          style={{ fontSize: numberFontSize, lineHeight: numberFontSize * TILE_LINE_HEIGHT_RATIO }}
        >
          {slot.index + 1}
        </AppText>
        <AppText
          variant="title"
          tone={tone}
          allowFontScaling={false}
          numberOfLines={nameLineCount}
          style={[
            !isPlayable && styles.unavailableName,
            { fontSize: nameFontSize, lineHeight: nameFontSize * TILE_LINE_HEIGHT_RATIO },
          ]}
        >
          {slot.name}
        </AppText>
      </ThemeProvider>
    </View>
  );
}

export const SlotTile = memo(function SlotTileView(props: SlotTileProps): ReactElement {
  const { liveSession } = useRuntime();
  // Unlike a Pressable, a gesture receives its touch while the other hand holds on-screen keys.
  const gesture = usePanGesture({
    manualActivation: true,
    disableReanimated: true,
    onTouchesDown: () => liveSession.selectSlot(props.slot.index),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <TileFace {...props} />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  face: {
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderWidth: layout.ruleWidth,
    borderColor: COLORS.dark.border,
  },
  activeFace: { backgroundColor: COLORS.dark.textPrimary, borderColor: COLORS.dark.textPrimary },
  unavailableFace: { borderStyle: 'dashed' },
  unavailableName: { textDecorationLine: 'line-through' },
  drawing: { position: 'absolute' },
});
