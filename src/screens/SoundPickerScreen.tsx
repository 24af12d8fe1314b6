import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Page, PageHeader } from '../components';
import { SectionTabs } from '../features/browser/SectionTabs';
import { SelectionFooter } from '../features/browser/SelectionFooter';
import { SoundBrowser } from '../features/browser/SoundBrowser';
import { PresetList } from '../features/library/PresetList';
import { CurveImage, LOGO_CURVE } from '../features/soundDrawing';
import type { RootScreenProps } from '../navigation/routes';
import { useRuntime } from '../runtime/RuntimeContext';
import { spacing } from '../theme';

const SECTIONS = ['library', 'browse'] as const;

export function SoundPickerScreen({
  navigation,
  route,
}: RootScreenProps<'SoundPicker'>): ReactElement {
  const { slotTarget } = route.params;
  const { presetCollection, setupCollection } = useRuntime();
  const setupName = useStore(
    setupCollection.store,
    state => state.documents.get(slotTarget.setupId)?.name,
  );
  const hasPresets = useStore(presetCollection.store, state => state.documents.size > 0);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>(
    hasPresets ? 'library' : 'browse',
  );
  return (
    <Page
      isScrollable={false}
      hasMargins={false}
      header={
        <>
          <PageHeader
            renderDrawing={size => <CurveImage curve={LOGO_CURVE} size={size} isMuted />}
            overline={`Slot ${slotTarget.slotIndex + 1}`}
            title="Choose a sound"
            status={setupName}
            onBack={navigation.goBack}
          />
          <View style={styles.tabs}>
            <SectionTabs sections={SECTIONS} section={section} onChange={setSection} />
          </View>
        </>
      }
      footer={section === 'browse' && <SelectionFooter slotTarget={slotTarget} />}
    >
      {section === 'browse' ? (
        <SoundBrowser />
      ) : (
        <PresetList slotTarget={slotTarget} onBrowse={() => setSection('browse')} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ tabs: { marginTop: -spacing.md } });
