import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  /** The buttons are named "Decrease `label`" and "Increase `label`". */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
  isDisabled?: boolean;
}

export function Stepper({
  label,
  value,
  minimum,
  maximum,
  step = 1,
  formatValue = String,
  onChange,
  isDisabled,
}: StepperProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        isDisabled={isDisabled || value <= minimum}
        onPress={() => onChange(Math.max(minimum, value - step))}
        style={styles.decrement}
      />
      <AppText aria-live="polite" tone={isDisabled ? 'disabled' : 'primary'} style={styles.value}>
        {formatValue(value)}
      </AppText>
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        isDisabled={isDisabled || value >= maximum}
        onPress={() => onChange(Math.min(maximum, value + step))}
        style={styles.increment}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  decrement: { alignItems: 'flex-start' },
  increment: { alignItems: 'flex-end' },
  value: { flex: 1, textAlign: 'center' },
});
