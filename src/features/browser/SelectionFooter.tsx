import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/RuntimeContext';
import { AuditionKeyboard } from './AuditionKeyboard';
import { SelectionBar } from './SelectionBar';
import { useIsInstrumentConnected } from './useIsInstrumentConnected';
import { useIsSystemKeyboardVisible } from './useIsSystemKeyboardVisible';
import type { SelectionContext } from './useSelectionAction';

/** The selected sound, above the on-screen keyboard when no instrument is connected. */
export function SelectionFooter(context: SelectionContext): ReactElement | null {
  const selected = useStore(useRuntime().soundSelection.store, state => state.selected);
  const isInstrumentConnected = useIsInstrumentConnected();
  const isSystemKeyboardVisible = useIsSystemKeyboardVisible();
  if (!selected || isSystemKeyboardVisible) {
    return null;
  }
  return (
    <>
      <SelectionBar item={selected} {...context} />
      {!isInstrumentConnected && <AuditionKeyboard />}
    </>
  );
}
