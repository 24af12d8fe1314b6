import { useCallback, type ReactElement } from 'react';
import { SetupList } from '../features/setups/SetupList';
import type { TabScreenProps } from '../navigation/routes';

export function LiveSetupsScreen({ navigation }: TabScreenProps<'Live'>): ReactElement {
  const editSetup = useCallback(
    (setupId: string) => navigation.navigate('SetupEditor', { setupId }),
    [navigation],
  );
  return (
    <SetupList
      onEdit={editSetup}
      onPlay={(setupId, slotIndex) => navigation.navigate('LiveMode', { setupId, slotIndex })}
    />
  );
}
