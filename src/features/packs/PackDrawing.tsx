import { useMemo, type ReactElement } from 'react';
import type { CatalogSound } from '../../catalog/catalogTypes';
import { getEngineParams } from '../../catalog/getEngineParams';
import { createSoundCurve, CurveImage, LOGO_CURVE, type SoundCurve } from '../soundDrawing';
import { usePackSounds } from './packHooks';

/** Each candidate's parameters are parsed, so a large pack is not searched to its end. */
const MAX_CANDIDATE_COUNT = 8;

function getLoopDepth({ symmetryOrder, amplitudes }: SoundCurve): number {
  return symmetryOrder * amplitudes[1];
}

/** Returns the most looped curve among the first sounds. */
function findCoverCurve(sounds: readonly CatalogSound[]): SoundCurve | undefined {
  const curves = sounds.slice(0, MAX_CANDIDATE_COUNT).flatMap(sound => {
    const engineParams = getEngineParams(sound);
    return engineParams ? createSoundCurve(engineParams, sound.category) : [];
  });
  return curves.sort((first, second) => getLoopDepth(second) - getLoopDepth(first))[0];
}

export function PackDrawing({ packId, size }: { packId: string; size: number }): ReactElement {
  const sounds = usePackSounds(packId);
  const curve = useMemo(() => findCoverCurve(sounds), [sounds]);
  return <CurveImage curve={curve ?? LOGO_CURVE} size={size} isMuted={!curve} />;
}
