import { ConnectionPriority, ScanMode, State } from 'react-native-ble-plx';
import { foregroundTimer } from '../../../../dev/standIns/foregroundTimer';
import { createTestPlatform } from '../../../../test/support/createTestPlatform';
import {
  createConnectedFixture,
  createDeviceFixture,
  KEYBOARD,
  VIOLIN,
} from '../../../devices/__tests__/createDeviceFixture';
import { SCAN_RETRY_DELAY_MS } from '../../../devices/Scanner';
import { MIDI_SERVICE_UUID } from '../../../midi/constants';
import { NativeBluetooth } from '../bluetooth';
import { FakeBleManager, SCANNED_DEVICE } from './FakeBleManager';

// These tests run the real state machine and scanner on the adapter.

let manager: FakeBleManager;

function createPlatform(createManager = () => manager.asManager()) {
  const platform = createTestPlatform();
  return Object.assign(platform, {
    bluetooth: new NativeBluetooth(foregroundTimer, createManager),
  });
}

function connectDevice(device = KEYBOARD) {
  return createConnectedFixture(device, createPlatform());
}

async function startScanning() {
  const fixture = await createDeviceFixture(createPlatform());
  fixture.scanner.setListVisible(true);
  await jest.advanceTimersByTimeAsync(100);
  return fixture;
}

beforeEach(() => {
  jest.useFakeTimers();
  manager = new FakeBleManager();
});

test('does not construct the manager before permission is granted', async () => {
  const createManager = jest.fn();
  const platform = createPlatform(createManager);
  platform.permissions.setStatus('bluetooth', 'requestable');

  const { scanner, dispose } = await createDeviceFixture(platform);
  scanner.setListVisible(true);
  await dispose();

  expect(createManager).not.toHaveBeenCalled();
});

describe('scanning', () => {
  test('stops first, then scans for the MIDI service at low latency with duplicates', async () => {
    await startScanning();

    expect(manager.calls).toEqual([
      ['stopScan'],
      ['startScan', [MIDI_SERVICE_UUID], { scanMode: ScanMode.LowLatency, allowDuplicates: true }],
    ]);
  });

  test('decodes base64 manufacturer data', async () => {
    const manufacturerData = '//9TSQE=';
    manager.scannedDevice = { ...SCANNED_DEVICE, localName: 'Versine Viola', manufacturerData };

    const { scanner } = await startScanning();

    expect(scanner.store.getState().devices).toMatchObject([{ isSmartInstrument: true }]);
  });

  test('lists an instrument that the system already holds', async () => {
    manager.systemDevices = [{ id: 'held', name: 'Wind One', localName: null, rssi: null }];

    const { scanner } = await startScanning();

    expect(scanner.store.getState().devices[0]).toMatchObject({ name: 'Wind One', rssi: null });
  });

  test('recovers from the sixth scan in 30 s, which fails through the listener', async () => {
    const { scanner } = await startScanning();
    for (let scanCount = 1; scanCount < 6; scanCount++) {
      scanner.requestSearch();
    }
    await jest.advanceTimersByTimeAsync(100);
    expect(scanner.store.getState().status).toBe('failed');

    await jest.advanceTimersByTimeAsync(5 * SCAN_RETRY_DELAY_MS + 1_000);

    expect(scanner.store.getState().devices).toMatchObject([KEYBOARD]);
    expect(manager.scanListeners).toHaveLength(1);
  });
});

describe('setup', () => {
  test('runs in order, with a timeout and without transaction ids', async () => {
    await connectDevice(VIOLIN);

    expect(manager.calls.slice(0, 8)).toEqual([
      ['stopScan'],
      ['connect', VIOLIN.id, { timeout: 10_000 }],
      ['discover', VIOLIN.id],
      ['read'],
      ['mtu', VIOLIN.id, 185],
      ['priority', VIOLIN.id, ConnectionPriority.High],
      ['monitor'],
      ['write'],
    ]);
  });

  test('monitors only after a read that waits 25 s for a pairing dialog', async () => {
    manager.stepDurationsMs.read = 25_000;
    const { getConnectionState } = await connectDevice();
    expect(manager.getCallNames()).not.toContain('monitor');

    await jest.advanceTimersByTimeAsync(25_000);

    expect(getConnectionState().status).toBe('connected');
  });

  test('disconnects when the read takes more than 30 s', async () => {
    manager.stepDurationsMs.read = 60_000;
    const { getConnectionState } = await connectDevice();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(getConnectionState().failure).toBe('unreachable');
    expect(manager.isConnected).toBe(false);
  });

  test('skips the read of a characteristic that is not readable', async () => {
    manager.isReadable = false;
    manager.stepErrors.read = { errorCode: 402 };

    expect((await connectDevice()).getConnectionState().status).toBe('connected');
  });

  test.each(['mtu', 'priority'] as const)('tolerates a refused %s request', async step => {
    manager.stepErrors[step] = { errorCode: 4 };

    expect((await connectDevice()).getConnectionState().status).toBe('connected');
  });

  test('reports iOS error 14 as a removed pairing', async () => {
    manager.stepErrors.connect = { errorCode: 200, iosErrorCode: 14 };

    expect((await connectDevice()).getConnectionState().failure).toBe('pairingRemoved');
  });

  test('reports a device without the MIDI service', async () => {
    manager.serviceUuid = '0000180f-0000-1000-8000-00805f9b34fb';

    expect((await connectDevice()).getConnectionState().failure).toBe('notMidiDevice');
  });

  test('serialises writes', async () => {
    await connectDevice(VIOLIN);

    expect(manager.writtenPackets).toHaveLength(3);
    expect(manager.overlappingWriteCount).toBe(0);
  });
});

describe('teardown', () => {
  test('treats a monitor error, the event and adapter-off as one transition', async () => {
    const { audio, getConnectionState } = await connectDevice();

    manager.dropLink();
    manager.setState(State.PoweredOff);

    expect(getConnectionState().status).toBe('reconnecting');
    expect(audio.resetCount).toBe(1);
  });

  test('reconnects after a monitor error alone, once the old link is released', async () => {
    const { getConnectionState } = await connectDevice();

    manager.emitMonitorError({ errorCode: 403 });
    await jest.advanceTimersByTimeAsync(500);

    expect(getConnectionState().status).toBe('connected');
    expect(manager.overlappingAttemptCount).toBe(0);
  });

  test('ignores data and error 2 from a removed monitor', async () => {
    const { connection, audio, getConnectionState } = await connectDevice();
    connection.disconnect();

    manager.emitNotification([0x80, 0x80, 0x90, 60, 100]);
    manager.emitMonitorError({ errorCode: 2 });

    expect(audio.messages).toEqual([]);
    expect(getConnectionState().status).toBe('disconnected');
  });

  test('ignores a late disconnection event during the next attempt', async () => {
    manager.stepDurationsMs.connect = 1_000;
    const { getConnectionState } = await connectDevice();

    manager.emitDisconnection();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(getConnectionState().status).toBe('connected');
  });

  test('disconnects an attempt that missed its cancellation', async () => {
    manager.stepDurationsMs.connect = 1_000;
    manager.canCancelAttempt = false;
    const { connection } = await connectDevice();

    connection.disconnect();
    await jest.advanceTimersByTimeAsync(2_000);

    expect(manager.isConnected).toBe(false);
  });

  test('starts the next attempt when a disconnection is never confirmed', async () => {
    const { connection, getConnectionState } = await connectDevice();
    manager.stepDurationsMs.cancel = 600_000;

    connection.connect(VIOLIN);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(getConnectionState()).toMatchObject({ status: 'connected', device: VIOLIN });
  });

  test('retries by id, without a scan or overlapping attempts', async () => {
    const { scanner } = await connectDevice();
    scanner.setListVisible(true);
    manager.stepDurationsMs.connect = 600_000;

    manager.dropLink();
    await jest.advanceTimersByTimeAsync(29_000);

    expect(manager.getCallNames()).not.toContain('startScan');
    expect(manager.overlappingAttemptCount).toBe(0);
  });

  test('tries at once when the adapter powers on', async () => {
    const { getConnectionState } = await connectDevice();
    manager.setState(State.PoweredOff);
    await jest.advanceTimersByTimeAsync(29_000);

    manager.setState(State.PoweredOn);
    await jest.advanceTimersByTimeAsync(100);

    expect(getConnectionState().status).toBe('connected');
  });
});
