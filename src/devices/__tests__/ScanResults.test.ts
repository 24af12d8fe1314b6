import type { Advertisement } from '../../platform/bluetooth';
import { ScanResults } from '../ScanResults';
import type { Device } from '../device';

const MAKER_DATA = Uint8Array.of(0xff, 0xff, 0x53, 0x49, 0x01, 0x2a);

function createResults(advertisements: Partial<Advertisement>[], savedDevice?: Device) {
  const results = new ScanResults(() => savedDevice);
  for (const fields of advertisements) {
    const defaults = { deviceId: 'a', name: null, rssi: -50, manufacturerData: null };
    results.addAdvertisement({ ...defaults, ...fields }, 0);
  }
  return results;
}

test('merges a name and manufacturer data that arrive separately', () => {
  const results = createResults([{ manufacturerData: MAKER_DATA }, { name: 'Versine Cello' }, {}]);

  expect(results.listDevices()).toEqual([
    { id: 'a', name: 'Versine Cello', isSmartInstrument: true, rssi: -50 },
  ]);
});

test.each([
  ['the name alone', { name: 'Versine Cello' }],
  ['the manufacturer data alone', { name: 'Cello', manufacturerData: MAKER_DATA }],
  ['truncated data', { name: 'Versine Cello', manufacturerData: MAKER_DATA.slice(0, 4) }],
])('does not recognise a smart instrument by %s', (_description, advertisement) => {
  expect(createResults([advertisement]).listDevices()[0].isSmartInstrument).toBe(false);
});

test('keeps the saved smart flag when the manufacturer data is absent', () => {
  const savedDevice = { id: 'a', name: 'Versine Cello', isSmartInstrument: true };

  expect(createResults([{}], savedDevice).listDevices()).toMatchObject([savedDevice]);
});

test('removes the padding from a name', () => {
  expect(createResults([{ name: ' Keys\0\0' }]).listDevices()[0].name).toBe('Keys');
});

test('keeps a device that the system holds for the whole scan', () => {
  const results = createResults([{ rssi: null }]);

  results.removeExpired(60_000, 0);

  expect(results.hasDevice('a')).toBe(true);
});
