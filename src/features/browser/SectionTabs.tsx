import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl, StatusLabel } from '../../components';
import { useIsCompactLayout } from '../../theme';
import { useIsInstrumentConnected } from './useIsInstrumentConnected';

export type SoundsSection = 'browse' | 'library' | 'store';

const SECTION_LABELS: Record<SoundsSection, string> = {
  browse: 'Browse',
  library: 'My Library',
  store: 'Store',
};

interface SectionTabsProps<Section> {
  sections: readonly Section[];
  section: Section;
  onChange: (section: Section) => void;
}

export function SectionTabs<Section extends SoundsSection>({
  sections,
  section,
  onChange,
}: SectionTabsProps<Section>): ReactElement {
  const isInstrumentConnected = useIsInstrumentConnected();
  const isCompact = useIsCompactLayout();
  const options = sections.map(value => ({ value, label: SECTION_LABELS[value] }));
  return (
    <View style={styles.row}>
      <SegmentedControl
        role="tab"
        label="Sound sections"
        options={options}
        value={section}
        onChange={onChange}
      />
      {isInstrumentConnected && !isCompact && <StatusLabel label="Connected" isActive />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
