import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Sortable from 'react-native-sortables';
import { useStore } from 'zustand';
import { AppText, formatSignedInteger, Icon, IconButton, Touchable } from '../../components';
import { getUnavailableReason, resolveSound } from '../../presets/soundInventory';
import { useRuntime } from '../../runtime/RuntimeContext';
import { getSlotPreset, type LiveSlot } from '../../setups/liveSetup';
import { layout, spacing, useColors, useIsCompactLayout } from '../../theme';
import { SoundDrawing } from '../soundDrawing';
import { SlotControls, type SlotControlsProps } from './SlotControls';

const ROW_HEIGHT = 68;

interface SlotRowProps extends SlotControlsProps {
  index: number;
  slotCount: number;
  isExpanded: boolean;
  onToggle: () => void;
  onMove: (toIndex: number) => void;
}

function formatSlotSummary({ volume, transpose }: LiveSlot): string {
  const volumeText = `Vol ${Math.round(volume * 100)}`;
  return transpose === 0 ? volumeText : `${volumeText} · ${formatSignedInteger(transpose)}`;
}

export function SlotRow({
  index,
  slotCount,
  isExpanded,
  onToggle,
  onMove,
  ...controlProps
}: SlotRowProps): ReactElement {
  const { slot, onChooseSound, onRemove } = controlProps;
  const { inventory, presetCollection } = useRuntime();
  const colors = useColors();
  const isCompact = useIsCompactLayout();
  const preset = useStore(presetCollection.store, state => getSlotPreset(slot, state.documents));
  const inventoryState = useStore(inventory);
  const sound = preset && resolveSound(inventoryState, preset);
  const unavailableReason = sound && getUnavailableReason(sound);
  const name = preset?.name ?? 'Choose a sound';
  const summary = preset ? formatSlotSummary(slot) : 'Skipped when live';
  const drawingSize = isCompact ? 34 : 50;

  const accessibilityActions = [
    ...(index > 0 ? [{ name: 'moveUp', label: 'Move up' }] : []),
    ...(index < slotCount - 1 ? [{ name: 'moveDown', label: 'Move down' }] : []),
  ];

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'moveUp') {
      onMove(index - 1);
    } else if (nativeEvent.actionName === 'moveDown') {
      onMove(index + 1);
    }
  }

  return (
    <View style={{ backgroundColor: colors.background }}>
      <View style={styles.row}>
        <Touchable
          aria-label={`Slot ${index + 1}: ${name}, ${unavailableReason ?? summary}`}
          aria-expanded={preset && isExpanded}
          accessibilityActions={accessibilityActions}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={preset ? onToggle : onChooseSound}
          style={styles.content}
        >
          <View
            style={[
              styles.leading,
              isCompact && styles.compactLeading,
              { borderColor: colors.divider },
            ]}
          >
            <AppText variant="subheading" maxFontSizeMultiplier={1.1}>
              {index + 1}
            </AppText>
            {sound?.engineParams ? (
              <SoundDrawing
                engineParams={sound.engineParams}
                category={sound.baseSound.category}
                size={drawingSize}
                isMuted={Boolean(unavailableReason)}
              />
            ) : (
              <View
                style={[
                  styles.emptyDrawing,
                  { width: drawingSize - 12, borderColor: colors.border },
                ]}
              />
            )}
          </View>
          <View style={styles.text}>
            <AppText
              variant={isCompact && !preset ? 'tileTitle' : 'subheading'}
              tone={preset && !unavailableReason ? 'primary' : 'secondary'}
              numberOfLines={preset ? 1 : 2}
            >
              {name}
            </AppText>
            <AppText variant={preset && !unavailableReason ? 'label' : 'caption'} tone="secondary">
              {unavailableReason ?? summary}
            </AppText>
          </View>
        </Touchable>
        {!preset && (
          <IconButton
            icon="close"
            label={`Remove slot ${index + 1}`}
            onPress={onRemove}
            style={styles.removeButton}
          />
        )}
        <Sortable.Handle>
          <View aria-hidden testID={`Drag slot ${index + 1}`} style={styles.handle}>
            <Icon name="dragHandle" tone="secondary" />
          </View>
        </Sortable.Handle>
      </View>
      {preset && isExpanded && <SlotControls {...controlProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, flexDirection: 'row', minHeight: ROW_HEIGHT },
  leading: {
    width: layout.formRuleOffset + layout.ruleWidth,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: 10,
    borderRightWidth: layout.ruleWidth,
  },
  compactLeading: { width: 67, paddingRight: 6 },
  emptyDrawing: {
    aspectRatio: 1,
    margin: 6,
    borderRadius: 24,
    borderWidth: layout.ruleWidth,
    borderStyle: 'dotted',
  },
  text: { flex: 1, justifyContent: 'center', gap: 2, paddingLeft: 13, paddingVertical: spacing.xs },
  removeButton: { alignItems: 'flex-end', marginLeft: -spacing.lg },
  handle: {
    width: layout.touchTarget,
    height: ROW_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
