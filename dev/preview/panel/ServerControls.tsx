import { useEffect, useState, type ReactElement } from 'react';
import {
  DEFAULT_SWITCHES,
  MEMORY_API_PORT,
  SWITCHES_PATH,
  type ApiSwitches,
} from '../../apiServer/switches';
import { Select, Switch } from './controls';

export const MEMORY_API_URL = `http://127.0.0.1:${MEMORY_API_PORT}`;

function MemoryApiSwitches(): ReactElement {
  const [switches, setSwitches] = useState(DEFAULT_SWITCHES);
  useEffect(() => {
    void fetch(MEMORY_API_URL + SWITCHES_PATH, { method: 'POST', body: JSON.stringify(switches) });
  }, [switches]);

  function changeSwitches(changes: Partial<ApiSwitches>): void {
    setSwitches({ ...switches, ...changes });
  }

  return (
    <>
      <Select
        label="Delay (ms)"
        options={[0, 3000, 20000]}
        onChange={delayMs => changeSwitches({ delayMs })}
      />
      <Switch label="Answer 401" onChange={isUnauthorized => changeSwitches({ isUnauthorized })} />
      <Switch label="Unreachable" onChange={isOffline => changeSwitches({ isOffline })} />
    </>
  );
}

interface ServerControlsProps {
  usesMemoryApi: boolean;
  onChange: (usesMemoryApi: boolean) => void;
}

export function ServerControls({ usesMemoryApi, onChange }: ServerControlsProps): ReactElement {
  return (
    <fieldset>
      <legend>Server</legend>
      <Switch label="In-memory API" onChange={onChange} />
      {usesMemoryApi && <MemoryApiSwitches />}
    </fieldset>
  );
}
