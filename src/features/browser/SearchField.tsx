import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, TextField } from '../../components';
import { layout, useColors } from '../../theme';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  placeholder: string;
  query: string;
  onChangeQuery: (query: string) => void;
  /** Controls at the end of the field. */
  children?: ReactNode;
}

export function SearchField({
  label,
  placeholder,
  query,
  onChangeQuery,
  children,
}: SearchFieldProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.row, { borderColor: colors.divider }]}>
      <View style={styles.field}>
        <TextField
          label={label}
          labelPosition="hidden"
          role="searchbox"
          variant="title"
          placeholder={placeholder}
          value={query}
          onChangeText={onChangeQuery}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          style={styles.input}
        />
      </View>
      {query !== '' && (
        <IconButton icon="close" label="Clear search" onPress={() => onChangeQuery('')} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: layout.ruleWidth },
  field: { flex: 1 },
  input: { borderBottomWidth: 0 },
});
