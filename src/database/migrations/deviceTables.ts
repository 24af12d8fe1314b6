export const DEVICE_TABLES: string[] = [
  `CREATE TABLE devices (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    is_smart_instrument INTEGER NOT NULL,
    last_connected_at TEXT NOT NULL,
    auto_reconnect INTEGER NOT NULL,
    is_mpe_enabled INTEGER NOT NULL
  )`,
  `CREATE TABLE instrument_settings (
    device_id TEXT PRIMARY KEY NOT NULL REFERENCES devices (id) ON DELETE CASCADE,
    bend_range INTEGER NOT NULL CHECK (bend_range BETWEEN 1 AND 24),
    smoothing INTEGER NOT NULL CHECK (smoothing BETWEEN 0 AND 100),
    curve TEXT NOT NULL CHECK (curve IN ('soft', 'linear', 'hard')),
    midi_channel INTEGER NOT NULL CHECK (midi_channel BETWEEN 1 AND 16)
  )`,
];
