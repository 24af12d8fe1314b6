import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spinner } from './Spinner';

/** Fills its parent with a centred spinner. */
export function LoadingState({ label }: { label: string }): ReactElement {
  return (
    <View style={styles.container}>
      <Spinner label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
