import type { SqlExecutor } from '../database/Database';
import type { SavedDevice } from './device';
import { DEFAULT_INSTRUMENT_SETTINGS, instrumentSettingsSchema } from './instrumentSettings';

interface DeviceRow {
  id: string;
  name: string;
  isSmartInstrument: number;
  lastConnectedAt: string;
  autoReconnect: number;
  isMpeEnabled: number;
}

/** Returns the saved devices, the most recently connected first. */
export async function readDevices(executor: SqlExecutor): Promise<SavedDevice[]> {
  const rows = await executor.execute<DeviceRow>(
    `SELECT id, name, is_smart_instrument AS isSmartInstrument,
            last_connected_at AS lastConnectedAt, auto_reconnect AS autoReconnect,
            is_mpe_enabled AS isMpeEnabled, bend_range AS bendRange, smoothing, curve,
            midi_channel AS midiChannel
     FROM devices LEFT JOIN instrument_settings ON device_id = id
     ORDER BY last_connected_at DESC`,
  );
  return rows.map(row => ({
    id: row.id,
    name: row.name,
    isSmartInstrument: row.isSmartInstrument === 1,
    lastConnectedAt: row.lastConnectedAt,
    autoReconnect: row.autoReconnect === 1,
    isMpeEnabled: row.isMpeEnabled === 1,
    settings:
      row.isSmartInstrument === 1
        ? instrumentSettingsSchema.catch(DEFAULT_INSTRUMENT_SETTINGS).parse(row)
        : null,
  }));
}

/** Upserts, because a REPLACE would cascade to the rows that reference the device. */
export async function writeDevice(executor: SqlExecutor, device: SavedDevice): Promise<void> {
  await executor.execute(
    `INSERT INTO devices
       (id, name, is_smart_instrument, last_connected_at, auto_reconnect, is_mpe_enabled)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, is_smart_instrument = excluded.is_smart_instrument,
       last_connected_at = excluded.last_connected_at, auto_reconnect = excluded.auto_reconnect,
       is_mpe_enabled = excluded.is_mpe_enabled`,
    [
      device.id,
      device.name,
      Number(device.isSmartInstrument),
      device.lastConnectedAt,
      Number(device.autoReconnect),
      Number(device.isMpeEnabled),
    ],
  );
  if (device.settings !== null) {
    const { bendRange, smoothing, curve, midiChannel } = device.settings;
    await executor.execute(
      `REPLACE INTO instrument_settings (device_id, bend_range, smoothing, curve, midi_channel)
       VALUES (?, ?, ?, ?, ?)`,
      [device.id, bendRange, smoothing, curve, midiChannel],
    );
  }
}

export async function deleteDevice(executor: SqlExecutor, deviceId: string): Promise<void> {
  await executor.execute('DELETE FROM devices WHERE id = ?', [deviceId]);
}
