import type { ReactElement } from 'react';
import { LiveMode } from '../features/live/LiveMode';
import type { RootScreenProps } from '../navigation/routes';

export function LiveModeScreen({ route }: RootScreenProps<'LiveMode'>): ReactElement {
  return <LiveMode {...route.params} />;
}
