import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Category } from '../../catalog/catalogTypes';
import type { EngineParams } from '../../synth/engineParams';
import { SoundDrawing } from '../soundDrawing';
import type { SoundDraft } from './useSoundDraft';

interface DraftDrawingProps {
  draft: SoundDraft;
  engineParams: EngineParams;
  category: Category;
  size: number;
}

/** The drawing of `engineParams` with the draft's settings. */
export function DraftDrawing({
  draft,
  engineParams,
  ...drawingProps
}: DraftDrawingProps): ReactElement {
  const settings = useStore(draft.settingsStore);
  const draftParams = useMemo(() => ({ ...engineParams, ...settings }), [engineParams, settings]);
  return <SoundDrawing {...drawingProps} engineParams={draftParams} isAnimated />;
}
