import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components';
import { QUICK_CONTROL_NAMES } from '../../live/quickControls';
import { QuickControlSlider } from './QuickControlSlider';
import { TARGET_LABELS } from './targetLabels';

export const QuickControls = memo(function QuickControlsView(): ReactElement {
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
          <QuickControlSlider name={name} />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { width: 72 },
});
