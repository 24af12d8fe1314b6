import { SCAN_RETRY_DELAY_MS, SEARCH_DURATION_MS } from '../Scanner';
import { createDeviceFixture, KEYBOARD, RESPONSE_TIME_MS, VIOLIN } from './createDeviceFixture';

beforeEach(() => jest.useFakeTimers({ now: 0 }));

async function createScanningFixture() {
  const fixture = await createDeviceFixture();
  fixture.scanner.setListVisible(true);
  await jest.advanceTimersByTimeAsync(RESPONSE_TIME_MS);
  return fixture;
}

test('lists the advertising devices with their signal strength', async () => {
  const { scanner } = await createScanningFixture();

  expect(scanner.store.getState().devices).toEqual([
    { ...KEYBOARD, rssi: -62 },
    { ...VIOLIN, rssi: -48 },
  ]);
});

test('removes devices that stop advertising', async () => {
  const { scanner, bluetooth } = await createScanningFixture();

  bluetooth.setInstrumentsInRange(false);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(scanner.store.getState()).toMatchObject({ devices: [], isSearchComplete: true });
});

test('stops when the list is hidden', async () => {
  const { scanner, bluetooth } = await createScanningFixture();

  scanner.setListVisible(false);

  expect(bluetooth.isScanning).toBe(false);
});

test('stops in the background', async () => {
  const { platform, bluetooth } = await createScanningFixture();

  platform.lifecycle.setInForeground(false);

  expect(bluetooth.isScanning).toBe(false);
});

test('does not scan while an instrument is connected', async () => {
  const { connection, bluetooth } = await createScanningFixture();

  connection.connect(KEYBOARD);
  await jest.advanceTimersByTimeAsync(RESPONSE_TIME_MS);

  expect(bluetooth.isScanning).toBe(false);
});

test('scans for a limited time on request while connected', async () => {
  const { connection, scanner, bluetooth } = await createScanningFixture();
  connection.connect(KEYBOARD);
  await jest.advanceTimersByTimeAsync(RESPONSE_TIME_MS);

  scanner.requestSearch();
  await jest.advanceTimersByTimeAsync(SEARCH_DURATION_MS);

  expect(scanner.store.getState().devices).toMatchObject([VIOLIN]);
  expect(bluetooth.isScanning).toBe(false);
});

test('resumes after a failed connection attempt', async () => {
  const { connection, bluetooth } = await createScanningFixture();
  bluetooth.setConnectionFailure('unreachable');

  connection.connect(KEYBOARD);
  await jest.advanceTimersByTimeAsync(RESPONSE_TIME_MS);

  expect(bluetooth.isScanning).toBe(true);
});

test('does not list a lost instrument as nearby', async () => {
  const { connection, scanner, bluetooth } = await createScanningFixture();
  connection.connect(KEYBOARD);
  await jest.advanceTimersByTimeAsync(RESPONSE_TIME_MS);

  bluetooth.setInstrumentsInRange(false);

  expect(scanner.store.getState().devices).toEqual([]);
});

test('retries a refused scan', async () => {
  const { scanner, bluetooth } = await createScanningFixture();
  bluetooth.setScanFailing(true);
  await jest.advanceTimersByTimeAsync(RESPONSE_TIME_MS);
  expect(scanner.store.getState().status).toBe('failed');

  bluetooth.setScanFailing(false);
  await jest.advanceTimersByTimeAsync(SCAN_RETRY_DELAY_MS);

  expect(bluetooth.isScanning).toBe(true);
});
