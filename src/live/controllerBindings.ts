import type { Database } from '../database/Database';
import { QUICK_CONTROL_NAMES } from './quickControls';

export const BINDING_TARGETS = ['nextSlot', 'previousSlot', ...QUICK_CONTROL_NAMES] as const;

export type BindingTarget = (typeof BINDING_TARGETS)[number];

export interface ControllerBinding {
  readonly deviceId: string;
  readonly target: BindingTarget;
  /** The MIDI controller number, on any channel. */
  readonly controller: number;
}

export function readBindings(database: Database): Promise<ControllerBinding[]> {
  return database.execute<ControllerBinding>(
    'SELECT device_id AS deviceId, target, controller FROM controller_bindings',
  );
}

/** Replaces the device's earlier binding of the same target, and of the same controller. */
export async function writeBinding(
  database: Database,
  { deviceId, target, controller }: ControllerBinding,
): Promise<void> {
  await database.execute(
    'INSERT OR REPLACE INTO controller_bindings (device_id, target, controller) VALUES (?, ?, ?)',
    [deviceId, target, controller],
  );
}

export async function deleteBinding(
  database: Database,
  { deviceId, target }: ControllerBinding,
): Promise<void> {
  await database.execute('DELETE FROM controller_bindings WHERE device_id = ? AND target = ?', [
    deviceId,
    target,
  ]);
}
