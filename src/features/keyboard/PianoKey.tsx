import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { formatSpokenNoteName } from '../../midi/noteNames';
import { layout, useColors, useThemeScheme } from '../../theme';
import { BLACK_KEY_HEIGHT_RATIO, type KeyFrame } from './keyboardLayout';

const ACTIVATE_ACTIONS = [{ name: 'activate' }];

interface PianoKeyProps {
  frame: KeyFrame;
  whiteKeyCount: number;
  heldNotes: SharedValue<number[]>;
  /** Called when a screen reader activates the key. */
  onActivate: (note: number) => void;
}

export function PianoKey({
  frame,
  whiteKeyCount,
  heldNotes,
  onActivate,
}: PianoKeyProps): ReactElement {
  const colors = useColors();
  const isDark = useThemeScheme() === 'dark';
  const { note, isBlack } = frame;
  const highlightStyle = useAnimatedStyle(
    () => ({ opacity: heldNotes.value.includes(note) ? 1 : 0 }),
    [heldNotes, note],
  );
  const blackKeyColor = isDark ? colors.textSecondary : colors.textPrimary;
  const heldBlackKeyColor = isDark ? colors.textPrimary : colors.border;
  return (
    <View
      accessible
      role="button"
      aria-label={formatSpokenNoteName(note)}
      accessibilityActions={ACTIVATE_ACTIONS}
      onAccessibilityAction={() => onActivate(note)}
      style={[
        isBlack ? styles.blackKey : styles.whiteKey,
        isBlack
          ? { backgroundColor: blackKeyColor }
          : { borderColor: isDark ? colors.border : colors.divider },
        {
          left: `${(100 * frame.left) / whiteKeyCount}%`,
          width: `${(100 * frame.width) / whiteKeyCount}%`,
        },
      ]}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: isBlack ? heldBlackKeyColor : colors.divider },
          highlightStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  whiteKey: { position: 'absolute', height: '100%', borderLeftWidth: layout.ruleWidth },
  blackKey: { position: 'absolute', height: `${100 * BLACK_KEY_HEIGHT_RATIO}%` },
});
