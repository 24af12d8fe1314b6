import type { ReactElement } from 'react';
import { getEngineParams } from '../../catalog/getEngineParams';
import { CurveImage, LOGO_CURVE, SoundDrawing } from '../soundDrawing';
import { usePackSounds } from './packHooks';

/** A pack is drawn as its first sound. */
export function PackDrawing({ packId, size }: { packId: string; size: number }): ReactElement {
  const [sound] = usePackSounds(packId);
  const engineParams = sound && getEngineParams(sound);
  return engineParams ? (
    <SoundDrawing engineParams={engineParams} category={sound.category} size={size} />
  ) : (
    <CurveImage curve={LOGO_CURVE} size={size} isMuted />
  );
}
