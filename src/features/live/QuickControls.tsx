import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, getParameterSliderProps, ParameterSlider } from '../../components';
import {
  QUICK_CONTROL_NAMES,
  QUICK_CONTROL_PARAMETERS,
  type QuickControlName,
} from '../../live/quickControls';
import { useRuntime } from '../../runtime/RuntimeContext';
import { TARGET_LABELS } from './targetLabels';

function QuickControlSlider({ name }: { name: QuickControlName }): ReactElement {
  const { liveSession, midiRouter } = useRuntime();
  const parameter = QUICK_CONTROL_PARAMETERS[name];
  const value = useStore(
    liveSession.store,
    state => state.quickControls[name] ?? parameter.defaultValue,
  );
  return (
    <ParameterSlider
      variant="stage"
      label={TARGET_LABELS[name]}
      {...getParameterSliderProps(parameter)}
      value={value}
      onChange={nextValue => midiRouter.setQuickControl(name, nextValue)}
      onCommit={nextValue => liveSession.commitQuickControl(name, nextValue)}
    />
  );
}

export function QuickControls(): ReactElement {
  return (
    <View>
      {QUICK_CONTROL_NAMES.map(name => (
        <View key={name} style={styles.row}>
          <AppText
            aria-hidden
            variant="stageLabel"
            tone="secondary"
            maxFontSizeMultiplier={1.15}
            style={styles.label}
          >
            {TARGET_LABELS[name]}
          </AppText>
          <View style={styles.slider}>
            <QuickControlSlider name={name} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { width: 72 },
  slider: { flex: 1 },
});
