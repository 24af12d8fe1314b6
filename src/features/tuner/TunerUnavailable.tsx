import type { ReactElement } from 'react';
import { EmptyState } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { TunerStatus } from '../../tuner/Tuner';
import { CentsGauge } from './CentsGauge';

const PRIVACY_NOTE = 'Nothing is recorded or leaves your phone.';

interface TunerUnavailableProps {
  status: Exclude<TunerStatus, 'stopped' | 'listening'>;
}

export function TunerUnavailable({ status }: TunerUnavailableProps): ReactElement {
  const { tuner, platform } = useRuntime();
  const retryAction = { label: 'Try again', onPress: () => tuner.retry() };
  const content = {
    permissionRequired: {
      title: 'The tuner needs to hear you',
      message: `It listens through the microphone while this screen is open. ${PRIVACY_NOTE}`,
      action: { label: 'Turn on microphone', onPress: () => tuner.requestPermission() },
    },
    permissionDenied: {
      title: 'Microphone access is off',
      message: `Allow it in Settings so the tuner can hear your instrument. ${PRIVACY_NOTE}`,
      action: { label: 'Open settings', onPress: () => platform.permissions.openSettings('app') },
    },
    interrupted: {
      title: 'The tuner is paused',
      message: 'A call or another app is using the audio.',
      action: retryAction,
    },
    failed: {
      title: 'The microphone isn’t available',
      message: 'Close any other app that is recording, then try again.',
      action: retryAction,
    },
  }[status];
  return <EmptyState drawing={<CentsGauge width={240} height={104} />} {...content} />;
}
