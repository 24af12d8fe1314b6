import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { DeferredMount, Page, SegmentedControl } from '../components';
import { MetronomeFooter } from '../features/metronome/MetronomeFooter';
import { MetronomePanel } from '../features/metronome/MetronomePanel';
import { TunerPanel } from '../features/tuner/TunerPanel';
import { useRuntime } from '../runtime/RuntimeContext';

const TOOLS = [
  { value: 'tuner', label: 'Tuner' },
  { value: 'metronome', label: 'Metronome' },
] as const;

export function ToolsScreen(): ReactElement {
  const { metronome } = useRuntime();
  const isFocused = useIsFocused();
  const [tool, setTool] = useState<(typeof TOOLS)[number]['value']>(
    metronome.store.getState().isRunning ? 'metronome' : 'tuner',
  );

  return (
    <Page
      variant="tab"
      header={
        <SegmentedControl role="tab" label="Tool" options={TOOLS} value={tool} onChange={setTool} />
      }
      footer={tool === 'metronome' && <MetronomeFooter />}
    >
      <DeferredMount key={tool}>
        {tool === 'tuner' ? (
          <TunerPanel isFocused={isFocused} />
        ) : (
          <MetronomePanel isFocused={isFocused} />
        )}
      </DeferredMount>
    </Page>
  );
}
