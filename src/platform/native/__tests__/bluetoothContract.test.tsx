import { State } from 'react-native-ble-plx';
import { BluetoothStandIn } from '../../../../dev/standIns/BluetoothStandIn';
import { foregroundTimer } from '../../../../dev/standIns/foregroundTimer';
import type { Bluetooth } from '../../bluetooth';
import { NativeBluetooth } from '../bluetooth';
import { FakeBleManager } from './FakeBleManager';

const DEVICE_ID = 'simulated-1';
const TIMEOUT_MS = 4_000;
const PACKET = [0x80, 0x80, 0x90, 69, 100];

function createStandInSubject() {
  const standIn = new BluetoothStandIn();
  return {
    bluetooth: standIn,
    writtenPackets: standIn.keyboard.writtenPackets,
    isConnected: () => standIn.keyboard.isConnected,
    sendPacket: (packet: number[]) => standIn.keyboard.sendPacket(packet),
    dropLink: () => standIn.dropLink(),
    turnAdapterOff: () => standIn.setAdapterState('off'),
    setConnectionDelay: (delayMs: number) => standIn.setConnectionDelay(delayMs),
  };
}

function createAdapterSubject() {
  const manager = new FakeBleManager();
  return {
    bluetooth: new NativeBluetooth(foregroundTimer, () => manager.asManager()),
    writtenPackets: manager.writtenPackets,
    isConnected: () => manager.isConnected,
    sendPacket: (packet: number[]) => manager.emitNotification(packet),
    dropLink: () => manager.dropLink(),
    turnAdapterOff: () => manager.setState(State.PoweredOff),
    setConnectionDelay: (delayMs: number) => (manager.stepDurationsMs.connect = delayMs),
  };
}

function startAttempt(bluetooth: Bluetooth) {
  const events: unknown[] = [];
  const link = bluetooth.openLink(DEVICE_ID, TIMEOUT_MS, {
    onOpen: () => events.push('open'),
    onPacket: packet => events.push([...packet]),
    onFailure: failure => events.push(failure),
  });
  return { link, events };
}

async function openLink(bluetooth: Bluetooth) {
  const attempt = startAttempt(bluetooth);
  await advanceOneSecond();
  return attempt;
}

function advanceOneSecond() {
  return jest.advanceTimersByTimeAsync(1_000);
}

function createScanListener() {
  return { onAdvertisement: jest.fn(), onError: jest.fn() };
}

beforeEach(() => jest.useFakeTimers());

describe.each([
  ['the stand-in', createStandInSubject],
  ['the ble-plx adapter', createAdapterSubject],
])('%s', (_name, createSubject) => {
  test('reports the current adapter state, then changes', async () => {
    const subject = createSubject();
    const states: string[] = [];
    subject.bluetooth.subscribeToAdapterState(state => states.push(state));
    await advanceOneSecond();

    subject.turnAdapterOff();

    expect(states).toEqual(['on', 'off']);
  });

  test('delivers advertisements', async () => {
    const listener = createScanListener();

    createSubject().bluetooth.startScan(listener);
    await advanceOneSecond();

    expect(listener.onAdvertisement).toHaveBeenCalledWith({
      deviceId: DEVICE_ID,
      name: 'Stage Keys 49',
      rssi: -62,
      manufacturerData: null,
    });
  });

  test('delivers nothing after the scan is stopped', async () => {
    const listener = createScanListener();

    createSubject().bluetooth.startScan(listener)();
    await advanceOneSecond();

    expect(listener.onAdvertisement).not.toHaveBeenCalled();
  });

  test('keeps scanning when a replaced scan is stopped', async () => {
    const { bluetooth } = createSubject();
    const listener = createScanListener();
    const stopFirstScan = bluetooth.startScan(createScanListener());
    bluetooth.startScan(listener);

    stopFirstScan();
    await advanceOneSecond();

    expect(listener.onAdvertisement).toHaveBeenCalled();
  });

  test('stops the scan to open a link', async () => {
    const { bluetooth } = createSubject();
    const listener = createScanListener();
    bluetooth.startScan(listener);

    await openLink(bluetooth);

    expect(listener.onAdvertisement).not.toHaveBeenCalled();
  });

  test('delivers raw packets synchronously once the link is open', async () => {
    const subject = createSubject();
    const { events } = await openLink(subject.bluetooth);

    subject.sendPacket(PACKET);

    expect(events).toEqual(['open', PACKET]);
  });

  test('writes packets in order', async () => {
    const subject = createSubject();
    const { link } = await openLink(subject.bluetooth);

    link.write(Uint8Array.of(0x80, 1));
    link.write(Uint8Array.of(0x80, 2));
    await advanceOneSecond();

    expect(subject.writtenPackets).toEqual([
      [0x80, 1],
      [0x80, 2],
    ]);
  });

  test('fails an attempt at its timeout', async () => {
    const subject = createSubject();
    subject.setConnectionDelay(60_000);

    const { events } = startAttempt(subject.bluetooth);
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

    expect(events).toEqual(['unreachable']);
  });

  test('reports a dropped link once', async () => {
    const subject = createSubject();
    const { events } = await openLink(subject.bluetooth);

    subject.dropLink();
    subject.turnAdapterOff();

    expect(events).toEqual(['open', 'unreachable']);
  });

  test('loses the link when the adapter turns off', async () => {
    const subject = createSubject();
    const { events } = await openLink(subject.bluetooth);

    subject.turnAdapterOff();

    expect(events).toEqual(['open', 'unreachable']);
  });

  test('disconnects on close and reports nothing more', async () => {
    const subject = createSubject();
    const { link, events } = await openLink(subject.bluetooth);

    link.close();
    subject.sendPacket(PACKET);
    await advanceOneSecond();

    expect(events).toEqual(['open']);
    expect(subject.isConnected()).toBe(false);
  });

  test('opens only the later of two attempts', async () => {
    const { bluetooth } = createSubject();
    const firstAttempt = startAttempt(bluetooth);
    await jest.advanceTimersByTimeAsync(1);

    const secondAttempt = await openLink(bluetooth);

    expect([firstAttempt.events, secondAttempt.events]).toEqual([[], ['open']]);
  });
});
