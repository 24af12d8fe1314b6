import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/RuntimeContext';

export function useIsInstrumentConnected(): boolean {
  return useStore(useRuntime().connection.store, state => state.status === 'connected');
}
