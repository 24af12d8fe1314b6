import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { SoundPack } from '../../catalog/catalogTypes';
import {
  AppText,
  EmptyState,
  formatByteCount,
  formatCount,
  FormRow,
  FormSection,
  Page,
  PageHeader,
} from '../../components';
import { LOCKED_PREVIEW_MS } from '../../presets/SoundSelection';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { SlotTarget } from '../../setups/liveSetup';
import { spacing } from '../../theme';
import { SelectionFooter } from '../browser/SelectionFooter';
import { SoundGrid } from '../browser/SoundGrid';
import { PriceNotice } from '../store/PriceNotice';
import { PackControls } from './PackControls';
import { PackDrawing } from './PackDrawing';
import { useIsPackOwned, usePackSounds } from './packHooks';

interface PackPageProps {
  pack: SoundPack;
  slotTarget?: SlotTarget;
  onBack: () => void;
}

export function PackPage({ pack, slotTarget, onBack }: PackPageProps): ReactElement {
  const { soundSelection } = useRuntime();
  const sounds = usePackSounds(pack.id);
  const isOwned = useIsPackOwned(pack);
  const hasSelectedSound = useStore(soundSelection.store, ({ selected }) =>
    sounds.some(sound => sound.id === selected?.id),
  );
  const facts = [
    formatCount(sounds.length, 'sound'),
    pack.sizeBytes > 0 && formatByteCount(pack.sizeBytes),
  ];
  const ownedLabel = pack.free ? 'Free' : 'Owned';

  const details = (
    <>
      {!isOwned && <PriceNotice />}
      <FormSection>
        <FormRow label="About">{pack.description}</FormRow>
        <FormRow label={isOwned ? ownedLabel : 'Unlock'}>
          <PackControls pack={pack} />
        </FormRow>
      </FormSection>
      {sounds.length > 0 && (
        <AppText variant="caption" tone="secondary" style={styles.hint}>
          {isOwned
            ? 'Tap a sound to play it.'
            : `Tap a sound to play it for ${LOCKED_PREVIEW_MS / 1000} seconds.`}
        </AppText>
      )}
    </>
  );

  return (
    <Page
      isScrollable={false}
      hasMargins={false}
      header={
        <PageHeader
          renderDrawing={size => <PackDrawing packId={pack.id} size={size} />}
          overline="Sound pack"
          title={pack.name}
          status={facts.filter(Boolean).join(' · ')}
          onBack={onBack}
        />
      }
      footer={hasSelectedSound && <SelectionFooter openPackId={pack.id} slotTarget={slotTarget} />}
    >
      <SoundGrid
        items={sounds}
        header={details}
        emptyState={<EmptyState title="This pack has no sounds on offer" />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ hint: { marginBottom: spacing.sm } });
