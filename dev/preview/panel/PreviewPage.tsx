import { useEffect, useRef, useState, type ReactElement } from 'react';
import { PREVIEW_READY_MESSAGE, type PreviewHandle } from '../previewHandle';
import { BillingControls } from './BillingControls';
import { Select } from './controls';
import { InstrumentControls } from './InstrumentControls';
import { PhoneControls } from './PhoneControls';
import { MEMORY_API_URL, ServerControls } from './ServerControls';

const PHONE_SIZES = ['390 × 844', '320 × 568', '844 × 390'] as const;

interface RunningPhone extends PreviewHandle {
  readonly phoneWindow: Window;
  /** Changes at each start of the app, whose stand-ins are new. */
  readonly launchId: string;
}

export function PreviewPage(): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<RunningPhone | null>(null);
  const [size, setSize] = useState<string>(PHONE_SIZES[0]);
  const [usesMemoryApi, setUsesMemoryApi] = useState(false);

  useEffect(() => {
    function handleMessage(event: MessageEvent): void {
      const phoneWindow = frame.current?.contentWindow;
      if (event.data === PREVIEW_READY_MESSAGE && phoneWindow?.preview) {
        setPhone({ ...phoneWindow.preview, phoneWindow, launchId: crypto.randomUUID() });
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  function restartApp(): void {
    frame.current?.contentWindow?.location.reload();
  }

  async function reinstallApp(): Promise<void> {
    localStorage.clear();
    await Promise.all((await caches.keys()).map(name => caches.delete(name)));
    restartApp();
  }

  const [width, height] = size.split(' × ');
  const query = usesMemoryApi ? `?api=${MEMORY_API_URL}` : location.search;
  return (
    <main>
      <div className="phone">
        <iframe
          ref={frame}
          title="Phone"
          src={`phone.html${query}`}
          width={width}
          height={height}
          allow="microphone; autoplay"
        />
      </div>
      <aside className="panel">
        <h1>Versine preview</h1>
        <fieldset>
          <legend>Phone</legend>
          <Select label="Screen" options={PHONE_SIZES} onChange={setSize} />
          <button onClick={restartApp}>Restart the app</button>
          <button onClick={reinstallApp}>Fresh install</button>
        </fieldset>
        {phone && (
          <div key={phone.launchId}>
            <InstrumentControls
              bluetooth={phone.platform.bluetooth}
              phoneWindow={phone.phoneWindow}
            />
            <PhoneControls platform={phone.platform} />
            <BillingControls platform={phone.platform} />
          </div>
        )}
        <ServerControls usesMemoryApi={usesMemoryApi} onChange={setUsesMemoryApi} />
      </aside>
    </main>
  );
}
