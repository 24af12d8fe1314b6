export const LIVE_TABLES: string[] = [
  `CREATE TABLE controller_bindings (
    device_id TEXT NOT NULL REFERENCES devices (id) ON DELETE CASCADE,
    target TEXT NOT NULL,
    controller INTEGER NOT NULL CHECK (controller BETWEEN 0 AND 119),
    PRIMARY KEY (device_id, target),
    UNIQUE (device_id, controller)
  )`,
];
