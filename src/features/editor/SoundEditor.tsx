import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { CatalogSound } from '../../catalog/catalogTypes';
import {
  Banner,
  DeferredMount,
  FormSection,
  Page,
  PageHeader,
  SegmentedControl,
  TextAction,
  TextField,
} from '../../components';
import type { Preset } from '../../presets/preset';
import { getUnavailableReason } from '../../presets/soundInventory';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { SlotTarget } from '../../setups/liveSetup';
import type { EngineParams } from '../../synth/engineParams';
import { layout, spacing, useColors, useIsCompactLayout } from '../../theme';
import { getNameError } from '../../utilities/documentName';
import { AuditionKeyboard } from '../browser/AuditionKeyboard';
import { useIsInstrumentConnected } from '../browser/useIsInstrumentConnected';
import { useIsSystemKeyboardVisible } from '../browser/useIsSystemKeyboardVisible';
import { useResolvedSound } from '../browser/useResolvedSound';
import { DraftDrawing } from './DraftDrawing';
import { DraftSections, type EditorTab } from './DraftSections';
import { EditorFooter } from './EditorFooter';
import { useSoundDraft } from './useSoundDraft';

const TAB_OPTIONS = [
  { value: 'synth', label: 'Synth' },
  { value: 'effects', label: 'Effects' },
  { value: 'groove', label: 'Groove' },
] as const;

/** What the editor opened. It does not follow later changes, so sync never moves a control. */
export interface EditorSource {
  baseSound: CatalogSound;
  engineParams: EngineParams;
  /** Null for a catalogue sound. */
  original: Preset | null;
}

export function SoundEditor({
  baseSound,
  engineParams,
  original,
  slotTarget,
}: EditorSource & { slotTarget?: SlotTarget }): ReactElement {
  const { presetLibrary, soundSelection } = useRuntime();
  const navigation = useNavigation();
  const colors = useColors();
  const isCompact = useIsCompactLayout();
  const resolved = useResolvedSound(baseSound);
  const [initialName] = useState(() => original?.name ?? presetLibrary.suggestName(baseSound.name));
  const draft = useSoundDraft({
    baseSound,
    availability: resolved.availability,
    initialName,
    initialSettings: engineParams,
  });
  const [tab, setTab] = useState<EditorTab>('synth');

  // The keys follow the connection until the user shows or hides them.
  const [keysPreference, setKeysPreference] = useState<boolean | null>(null);
  const isInstrumentConnected = useIsInstrumentConnected();
  const areKeysShown = keysPreference ?? !isInstrumentConnected;
  const isSystemKeyboardVisible = useIsSystemKeyboardVisible();
  const unavailableReason = getUnavailableReason(resolved);
  const nameError = getNameError(draft.name);
  const hasLoadFailed = useStore(soundSelection.store, state => state.status === 'failed');
  const savedStatus = original ? 'Saved' : 'New sound';

  const header = (
    <>
      <PageHeader
        renderDrawing={size => (
          <DraftDrawing
            engineParams={engineParams}
            category={baseSound.category}
            size={size}
            draft={draft}
          />
        )}
        overline="Sound"
        title={initialName}
        status={draft.isEdited ? 'Edited' : savedStatus}
        onBack={navigation.goBack}
      />
      <View style={[styles.tabs, !isCompact && styles.indentedTabs]}>
        <TextAction
          label="Keys"
          aria-label={areKeysShown ? 'Hide keys' : 'Show keys'}
          trailingIcon={areKeysShown ? 'chevronDown' : 'chevronUp'}
          onPress={() => setKeysPreference(!areKeysShown)}
          style={[styles.keysAction, !isCompact && styles.keysActionInLabelColumn]}
        />
        <SegmentedControl
          role="tab"
          label="Editor sections"
          options={TAB_OPTIONS}
          value={tab}
          onChange={setTab}
        />
      </View>
    </>
  );
  const footer = (
    <>
      {areKeysShown && !isSystemKeyboardVisible && (
        <View style={[styles.keys, { borderColor: colors.divider }]}>
          <AuditionKeyboard />
        </View>
      )}
      <EditorFooter
        draft={draft}
        baseSoundId={baseSound.id}
        original={original}
        isLocked={resolved.availability === 'notOwned'}
        slotTarget={slotTarget}
      />
    </>
  );

  return (
    <Page header={header} footer={footer} isScrollable={false} hasMargins={false}>
      <ScrollView
        key={tab}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        {unavailableReason && (
          <Banner
            title="This sound can’t play"
            message={unavailableReason}
            action={{
              label: 'Open pack',
              onPress: () => navigation.navigate('Pack', { packId: baseSound.packId }),
            }}
          />
        )}
        {hasLoadFailed && (
          <Banner
            title="This sound could not be loaded"
            message="You can’t hear your edits until it is."
            action={{
              label: 'Try again',
              onPress: () => soundSelection.selectSound(baseSound, draft.settingsStore.getState()),
            }}
          />
        )}
        {tab === 'synth' && (
          <FormSection>
            <TextField
              label="Name"
              value={draft.name}
              onChangeText={draft.setName}
              error={nameError}
              style={isCompact && !nameError && styles.compactNameInput}
              autoCorrect={false}
              returnKeyType="done"
            />
          </FormSection>
        )}
        <DeferredMount>
          <DraftSections tab={tab} draft={draft} />
        </DeferredMount>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row-reverse', justifyContent: 'space-between', marginTop: -spacing.md },
  indentedTabs: { flexDirection: 'row', justifyContent: 'flex-start' },
  keys: { marginBottom: spacing.sm, borderBottomWidth: layout.ruleWidth },
  compactNameInput: { marginBottom: spacing.md },
  keysAction: { alignItems: 'flex-end', marginLeft: spacing.md },
  keysActionInLabelColumn: {
    width: layout.labelColumnWidth,
    marginLeft: 0,
    marginRight: layout.valueColumnOffset - layout.labelColumnWidth,
  },
  content: { paddingHorizontal: layout.pageMargin, paddingTop: spacing.xs },
});
