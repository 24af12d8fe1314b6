import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';

interface ResumeBannerProps {
  onResume: (setupId: string, slotIndex: number) => void;
}

/** Offers to return to the setup and slot that were playing when the app was killed. */
export function ResumeBanner({ onResume }: ResumeBannerProps): ReactElement | null {
  const { liveSession, setupCollection } = useRuntime();
  // This stays mounted under Live Mode, where a slot switch must not re-render it.
  const resumePoint = useStore(liveSession.resumeStore, state =>
    liveSession.store.getState().status === 'closed' ? state.resumePoint : null,
  );
  const setup = useStore(
    setupCollection.store,
    state => resumePoint && state.documents.get(resumePoint.setupId),
  );
  const isLoaded = useStore(setupCollection.store, state => state.status === 'ready');
  const isSetupGone = isLoaded && resumePoint !== null && !setup;
  useEffect(() => {
    if (isSetupGone) {
      liveSession.discardResumePoint();
    }
  }, [isSetupGone, liveSession]);

  if (!resumePoint || !setup) {
    return null;
  }
  return (
    <Banner
      title="Versine closed while you were live"
      message={`You were on slot ${resumePoint.slotIndex + 1} of “${setup.name}”.`}
      action={{ label: 'Resume', onPress: () => onResume(setup.id, resumePoint.slotIndex) }}
      secondaryAction={{ label: 'Dismiss', onPress: () => liveSession.discardResumePoint() }}
    />
  );
}
