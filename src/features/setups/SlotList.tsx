import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { AppText, FormRow, FormSection, TextAction } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';
import {
  MAX_SLOT_COUNT,
  moveItem,
  type LiveSetup,
  type LiveSlot,
  type SlotTarget,
} from '../../setups/liveSetup';
import { layout, motion } from '../../theme';
import { SaveFailureDialog } from './SaveFailureDialog';
import { SlotRow } from './SlotRow';
import { useKeyedSlots } from './useKeyedSlots';

interface SlotListProps {
  setup: LiveSetup;
  onEditSound: (presetId: string, slotTarget: SlotTarget) => void;
  onChooseSound: (slotTarget: SlotTarget) => void;
}

/** Every edit is stored as it is made. */
export function SlotList({ setup, onEditSound, onChooseSound }: SlotListProps): ReactElement {
  const { platform, setupLibrary } = useRuntime();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const [expandedKey, setExpandedKey] = useState<string | null>(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { rows, applyEdit } = useKeyedSlots(setup.slots, () => setHasSaveFailed(true));

  function getSlotTarget(slotIndex: number): SlotTarget {
    const replacedPresetId = rows[slotIndex]?.slot.presetId ?? null;
    return { setupId: setup.id, slotIndex, replacedPresetId };
  }

  function moveSlot(fromIndex: number, toIndex: number): void {
    if (fromIndex !== toIndex) {
      applyEdit(
        moveItem(rows, fromIndex, toIndex),
        setupLibrary.moveSlot(setup.id, fromIndex, toIndex),
      );
    }
  }

  function updateSlot(slotIndex: number, changes: Partial<LiveSlot>): void {
    applyEdit(
      rows.map((row, index) =>
        index === slotIndex ? { ...row, slot: { ...row.slot, ...changes } } : row,
      ),
      setupLibrary.updateSlot(setup.id, slotIndex, changes),
    );
  }

  function removeSlot(slotIndex: number): void {
    applyEdit(
      rows.filter((_, index) => index !== slotIndex),
      setupLibrary.removeSlot(setup.id, slotIndex),
    );
  }

  return (
    <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
      <Sortable.Grid
        data={rows}
        customHandle
        scrollableRef={scrollViewRef}
        overDrag="vertical"
        dragActivationDelay={0}
        activationAnimationDuration={motion.control.duration}
        dropAnimationDuration={motion.control.duration}
        enableActiveItemSnap={false}
        activeItemScale={1}
        activeItemShadowOpacity={0}
        itemEntering={null}
        itemExiting={null}
        itemsLayoutTransitionMode="reorder"
        onDragStart={() => platform.haptics.triggerImpact()}
        onDragEnd={({ fromIndex, toIndex }) => moveSlot(fromIndex, toIndex)}
        renderItem={({ item: { key, slot }, index }) => (
          <SlotRow
            slot={slot}
            index={index}
            slotCount={rows.length}
            isExpanded={key === expandedKey}
            onToggle={() => setExpandedKey(key === expandedKey ? null : key)}
            onMove={toIndex => moveSlot(index, toIndex)}
            onChange={changes => updateSlot(index, changes)}
            onEditSound={() => slot.presetId && onEditSound(slot.presetId, getSlotTarget(index))}
            onChooseSound={() => onChooseSound(getSlotTarget(index))}
            onRemove={() => removeSlot(index)}
          />
        )}
      />
      <FormSection>
        <FormRow>
          {rows.length < MAX_SLOT_COUNT ? (
            <TextAction
              label="Add slot"
              leadingIcon="plus"
              onPress={() => onChooseSound(getSlotTarget(rows.length))}
            />
          ) : (
            <AppText variant="caption" tone="secondary">
              A setup holds up to {MAX_SLOT_COUNT} slots.
            </AppText>
          )}
        </FormRow>
      </FormSection>
      {hasSaveFailed && <SaveFailureDialog onDismiss={() => setHasSaveFailed(false)} />}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: layout.pageMargin },
});
