import type { Phone } from './Phone';

export async function openMetronome(phone: Phone) {
  await phone.openTab('Tools');
  await phone.page.getByRole('tab', { name: 'Metronome' }).click();
}
