import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { EffectSections } from './EffectSections';
import { GrooveSection } from './GrooveSection';
import { EnvelopeSection, FilterSection, VoiceSection } from './SynthSections';
import type { SoundDraft } from './useSoundDraft';

export type EditorTab = 'synth' | 'effects' | 'groove';

/** The controls of one tab of the editor. */
export function DraftSections({ draft, tab }: { draft: SoundDraft; tab: EditorTab }): ReactElement {
  const { changeSettings, settingsStore } = draft;
  const { effects, envelope, filter, glideSeconds, groove, voiceMode } = useStore(settingsStore);
  switch (tab) {
    case 'synth':
      return (
        <>
          <EnvelopeSection envelope={envelope} onChange={changeSettings} />
          <FilterSection filter={filter} onChange={changeSettings} />
          <VoiceSection
            voiceMode={voiceMode}
            glideSeconds={glideSeconds}
            onChange={changeSettings}
          />
        </>
      );
    case 'effects':
      return <EffectSections effects={effects} onChange={changeSettings} />;
    case 'groove':
      return <GrooveSection groove={groove} onChange={changeSettings} />;
  }
}
