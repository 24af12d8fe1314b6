import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, IconButton } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SETTING_RANGES } from '../../settings/appSettings';
import { BeatRing } from './BeatRing';
import { useBarPosition } from './useBarPosition';

/** The tempo inside the beat ring, with steps of 1 BPM, which are too fine for the slider. */
export function TempoDial({ size, isVisible }: { size: number; isVisible: boolean }): ReactElement {
  const { settings } = useRuntime();
  const { metronomeBpm, beatsPerBar, isAccentEnabled } = useStore(settings.store);
  const position = useBarPosition(isVisible);
  const fontSize = Math.round(size * 0.33);

  return (
    <View style={[styles.dial, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <BeatRing
          size={size}
          beatsPerBar={beatsPerBar}
          isAccentEnabled={isAccentEnabled}
          position={position}
        />
      </View>
      <AppText
        variant="display"
        aria-label={`${metronomeBpm} beats per minute`}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.1, marginTop: size * 0.12 }}
      >
        {metronomeBpm}
      </AppText>
      <View style={styles.steps}>
        <IconButton
          icon="minus"
          label="Decrease tempo"
          isDisabled={metronomeBpm <= SETTING_RANGES.metronomeBpm.minimum}
          onPress={() => settings.update({ metronomeBpm: metronomeBpm - 1 })}
        />
        <AppText aria-hidden variant="label" tone="secondary" allowFontScaling={false}>
          BPM
        </AppText>
        <IconButton
          icon="plus"
          label="Increase tempo"
          isDisabled={metronomeBpm >= SETTING_RANGES.metronomeBpm.maximum}
          onPress={() => settings.update({ metronomeBpm: metronomeBpm + 1 })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center' },
  steps: { flexDirection: 'row', alignItems: 'center' },
});
