import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { AppText } from '../../components';
import { formatNoteName } from '../../midi/noteNames';
import { useRuntime } from '../../runtime/RuntimeContext';
import { spacing } from '../../theme';
import { clamp } from '../../utilities/clamp';
import { createKeyFrames, findNoteAtPoint } from './keyboardLayout';
import { KeyTouchTracker } from './KeyTouchTracker';
import { PianoKey } from './PianoKey';

const TARGET_WHITE_KEY_WIDTH = 40;
/** One octave, C to C. */
const MIN_WHITE_KEY_COUNT = 8;
const MAX_WHITE_KEY_COUNT = 15;
const SCREEN_READER_TOUCH_ID = -1;
const SCREEN_READER_NOTE_DURATION_MS = 600;

interface PianoKeysProps {
  firstNote: number;
  height: number;
}

export function PianoKeys({ firstNote, height }: PianoKeysProps): ReactElement {
  const { midiRouter } = useRuntime();
  const [width, setWidth] = useState(0);
  const fittingKeyCount = Math.floor(width / TARGET_WHITE_KEY_WIDTH);
  const whiteKeyCount = clamp(fittingKeyCount, MIN_WHITE_KEY_COUNT, MAX_WHITE_KEY_COUNT);
  const keyFrames = useMemo(
    () => createKeyFrames(firstNote, whiteKeyCount),
    [firstNote, whiteKeyCount],
  );
  // A shared value, so that a note causes no React render.
  const heldNotes = useSharedValue<number[]>([]);
  const tracker = useMemo(
    () => new KeyTouchTracker(midiRouter, notes => heldNotes.set(notes)),
    [midiRouter, heldNotes],
  );
  useEffect(() => () => tracker.releaseAll(), [tracker, keyFrames]);

  function moveTouches({ changedTouches }: GestureTouchEvent): void {
    for (const { id, x, y } of changedTouches) {
      tracker.moveTouch(id, findNoteAtPoint(keyFrames, (x / width) * whiteKeyCount, y / height));
    }
  }

  function endTouches({ changedTouches }: GestureTouchEvent): void {
    changedTouches.forEach(({ id }) => tracker.moveTouch(id, null));
  }

  function playTimedNote(note: number): void {
    tracker.moveTouch(SCREEN_READER_TOUCH_ID, note);
    setTimeout(
      () => tracker.moveTouch(SCREEN_READER_TOUCH_ID, null),
      SCREEN_READER_NOTE_DURATION_MS,
    );
  }

  // The gesture never activates, so it cancels no touch of the other hand on another control.
  const gesture = usePanGesture({
    manualActivation: true,
    disableReanimated: true,
    onTouchesDown: moveTouches,
    onTouchesMove: moveTouches,
    onTouchesUp: endTouches,
    onTouchesCancel: endTouches,
    onFinalize: () => tracker.releaseAll(),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        role="group"
        aria-label="Keyboard"
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height }}
      >
        {keyFrames.map(frame => (
          <PianoKey
            key={frame.note - firstNote}
            frame={frame}
            whiteKeyCount={whiteKeyCount}
            heldNotes={heldNotes}
            onActivate={playTimedNote}
          />
        ))}
        <AppText
          aria-hidden
          variant="label"
          tone="secondary"
          allowFontScaling={false}
          style={styles.firstNoteLabel}
        >
          {formatNoteName(firstNote)}
        </AppText>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  firstNoteLabel: { position: 'absolute', left: 10, bottom: spacing.xs, pointerEvents: 'none' },
});
