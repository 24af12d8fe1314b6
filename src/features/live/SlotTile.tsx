import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { AppText } from '../../components';
import type { LoadedSlot } from '../../live/loadSetupSlots';
import { useRuntime } from '../../runtime/RuntimeContext';
import { COLORS, InvertedTheme, layout } from '../../theme';
import { SoundDrawing } from '../soundDrawing';
import {
  computeTileMetrics,
  splitTileName,
  TILE_LINE_HEIGHT_RATIO,
  type TileSize,
} from './tileLayout';

const ACTIVATE_ACTIONS = [{ name: 'activate' }];

interface SlotTileProps extends TileSize {
  slot: LoadedSlot;
}

function createFontStyle(fontSize: number): TextStyle {
  return { fontSize, lineHeight: fontSize * TILE_LINE_HEIGHT_RATIO };
}

const TileFace = memo(function TileFaceView({
  slot,
  width,
  height,
  isInverted,
}: SlotTileProps & { isInverted: boolean }): ReactElement {
  const isPlayable = slot.slotSound !== null;
  const textProps = {
    variant: 'title',
    tone: isPlayable ? 'primary' : 'secondary',
    allowFontScaling: false,
  } as const;
  const { padding, numberFontSize, nameFontSize, nameLineCount, drawingSize } = computeTileMetrics({
    width,
    height,
  });
  const nameLines =
    nameLineCount > 1 ? splitTileName(slot.name, width - 2 * padding, nameFontSize) : null;
  const { engineParams, baseSound } = slot.resolvedSound;
  return (
    <View
      aria-hidden
      style={[
        styles.face,
        !isPlayable && styles.unavailableFace,
        isInverted && styles.invertedFace,
        { width, height, padding },
      ]}
    >
      <InvertedTheme isInverted={isInverted}>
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
        <AppText {...textProps} style={createFontStyle(numberFontSize)}>
          {slot.index + 1}
        </AppText>
        <View>
          {(nameLines ?? [slot.name]).map((text, index) => (
            <AppText
              key={index}
              {...textProps}
              numberOfLines={nameLines ? 1 : nameLineCount}
              style={[createFontStyle(nameFontSize), !isPlayable && styles.unavailableName]}
            >
              {text}
            </AppText>
          ))}
        </View>
      </InvertedTheme>
    </View>
  );
});

/** Both faces stay mounted, so a switch re-renders only this component, in the two tiles involved. */
function TileFaces(props: SlotTileProps): ReactElement {
  const { index, name, slotSound } = props.slot;
  const { liveSession } = useRuntime();
  const isActive = useStore(liveSession.store, state => state.activeIndex === index);
  return (
    <View
      accessible
      role="radio"
      aria-label={`${index + 1}, ${name}${slotSound ? '' : ', unavailable'}`}
      aria-checked={isActive}
      aria-disabled={!slotSound}
      accessibilityActions={ACTIVATE_ACTIONS}
      onAccessibilityAction={() => liveSession.selectSlot(index)}
    >
      <TileFace {...props} isInverted={false} />
      <View collapsable={false} style={isActive ? styles.visibleOverlay : styles.hiddenOverlay}>
        <TileFace {...props} isInverted />
      </View>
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
        <TileFaces {...props} />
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
  invertedFace: { backgroundColor: COLORS.dark.textPrimary, borderColor: COLORS.dark.textPrimary },
  unavailableFace: { borderStyle: 'dashed' },
  unavailableName: { textDecorationLine: 'line-through' },
  visibleOverlay: { position: 'absolute' },
  hiddenOverlay: { position: 'absolute', opacity: 0 },
  drawing: { position: 'absolute' },
});
