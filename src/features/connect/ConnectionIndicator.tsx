import type { ComponentProps, ReactElement } from 'react';
import { useStore } from 'zustand';
import { StatusLabel } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useConnectionLabel } from './useConnectionLabel';

type ConnectionIndicatorProps = Pick<ComponentProps<typeof StatusLabel>, 'variant' | 'tone'>;

export function ConnectionIndicator(props: ConnectionIndicatorProps): ReactElement {
  const isConnected = useStore(
    useRuntime().connection.store,
    state => state.status === 'connected',
  );
  return <StatusLabel {...props} label={useConnectionLabel()} isActive={isConnected} />;
}
