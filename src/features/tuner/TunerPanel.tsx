import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/RuntimeContext';
import { layout, spacing } from '../../theme';
import { clamp } from '../../utilities/clamp';
import { CentsGauge } from './CentsGauge';
import { PitchTrace } from './PitchTrace';
import { TunerReadout } from './TunerReadout';
import { TunerSettings } from './TunerSettings';
import { TunerUnavailable } from './TunerUnavailable';

const MAXIMUM_WIDTH = 400;
/** The height of the safe areas, tabs, text and settings. The drawings share what remains. */
const FIXED_CONTENT_HEIGHT = 440;
const DRAWING_HEIGHT_RANGE = [250, 480] as const;

/** The microphone runs while this is mounted and `isFocused` is true. */
export function TunerPanel({ isFocused }: { isFocused: boolean }): ReactElement {
  const { tuner } = useRuntime();
  const status = useStore(tuner.store, state => state.status);
  const windowSize = useWindowDimensions();

  useEffect(() => {
    void tuner.setVisible(isFocused);
    return () => {
      void tuner.setVisible(false);
    };
  }, [tuner, isFocused]);

  const width = Math.min(windowSize.width - 2 * layout.pageMargin, MAXIMUM_WIDTH);
  const drawingHeight = clamp(windowSize.height - FIXED_CONTENT_HEIGHT, ...DRAWING_HEIGHT_RANGE);
  return (
    <>
      {status === 'listening' || status === 'stopped' ? (
        <View style={styles.display}>
          <CentsGauge width={width} height={Math.round(drawingHeight * 0.38)} />
          <TunerReadout noteFontSize={Math.round(drawingHeight * 0.33)} />
          <PitchTrace width={width} height={Math.round(drawingHeight * 0.18)} />
        </View>
      ) : (
        <TunerUnavailable status={status} />
      )}
      <TunerSettings />
    </>
  );
}

const styles = StyleSheet.create({
  display: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
