import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';

/** Explains why the sound is missing or late. */
export function AudioBanner(): ReactElement | null {
  const { audioEngine } = useRuntime();
  const { status, outputRoute } = useStore(audioEngine.store);
  const startAudio = (): Promise<void> => audioEngine.start();

  if (status === 'failed') {
    return (
      <Banner
        title="Sound couldn’t start"
        message="End any call and close other audio apps, then try again."
        action={{ label: 'Restart sound', onPress: startAudio }}
      />
    );
  }
  if (status === 'interrupted') {
    return (
      <Banner
        title="Sound is paused"
        message="A call or another app is using the audio."
        action={{ label: 'Resume sound', onPress: startAudio }}
      />
    );
  }
  if (outputRoute === 'bluetooth') {
    return (
      <Banner
        title="Bluetooth headphones add delay"
        message="Use a cable or the phone’s speaker to hear notes as you play them."
      />
    );
  }
  return null;
}
