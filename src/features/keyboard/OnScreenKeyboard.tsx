import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { IconButton } from '../../components';
import { SEMITONES_PER_OCTAVE } from '../../midi/pitch';
import { layout, useColors } from '../../theme';
import { PianoKeys } from './PianoKeys';

const MIDDLE_C = 60;
/** C1 to C7, so that two octaves of keys stay within the MIDI note range. */
const MIN_FIRST_NOTE = 24;
const MAX_FIRST_NOTE = 96;
const KEY_HEIGHT = 2 * layout.touchTarget;

interface OnScreenKeyboardProps {
  /** The C that the keys start from, until the player shifts the octave. */
  initialFirstNote?: number;
}

/** Plays the current sound. It spans its parent's width. */
export const OnScreenKeyboard = memo(function OnScreenKeyboardView({
  initialFirstNote = MIDDLE_C,
}: OnScreenKeyboardProps): ReactElement {
  const colors = useColors();
  const [firstNote, setFirstNote] = useState(initialFirstNote);
  return (
    <View style={[styles.keyboard, { borderColor: colors.textPrimary }]}>
      <View>
        <IconButton
          icon="chevronUp"
          label="Octave up"
          isDisabled={firstNote >= MAX_FIRST_NOTE}
          onPress={() => setFirstNote(firstNote + SEMITONES_PER_OCTAVE)}
        />
        <IconButton
          icon="chevronDown"
          label="Octave down"
          isDisabled={firstNote <= MIN_FIRST_NOTE}
          onPress={() => setFirstNote(firstNote - SEMITONES_PER_OCTAVE)}
        />
      </View>
      {/* On Android, dragging a slider or a list cancels every gesture under the same root view. */}
      <GestureHandlerRootView unstable_forceActive style={styles.keys}>
        <PianoKeys firstNote={firstNote} height={KEY_HEIGHT} />
      </GestureHandlerRootView>
    </View>
  );
});

const styles = StyleSheet.create({
  keyboard: { flexDirection: 'row', borderTopWidth: layout.ruleWidth },
  keys: { flex: 1 },
});
