import { expect } from '@playwright/test';
import type { Phone } from './Phone';

export type InstrumentName = 'Stage Keys 49' | 'Versine Violin';

export function tapInstrument(phone: Phone, name: InstrumentName) {
  return phone.tapButton(new RegExp(`^Connect to ${name}`));
}

/** Connects a simulated instrument as a player does, and stays on Connect. */
export async function connectInstrument(phone: Phone, name: InstrumentName) {
  await phone.openTab('Connect');
  await tapInstrument(phone, name);
  await expect(phone.getText(/^Connected$/)).toBeVisible();
}
