import {
  createConnectedFixture,
  createDeviceFixture,
  KEYBOARD,
  RESPONSE_TIME_MS,
  VIOLIN,
} from './createDeviceFixture';

beforeEach(() => jest.useFakeTimers({ now: 0 }));

describe('connecting', () => {
  test('is connecting until the link opens', async () => {
    const { connection, getConnectionState } = await createDeviceFixture();

    connection.connect(KEYBOARD);

    expect(getConnectionState()).toMatchObject({ status: 'connecting', device: KEYBOARD });
  });

  test('routes decoded messages once connected', async () => {
    const { bluetooth, audio } = await createConnectedFixture(KEYBOARD);

    bluetooth.keyboard.sendPacket([0x80, 0x80, 0x90, 69, 100, 72, 90]);

    expect(audio.messages).toEqual([
      [0x90, 69, 100],
      [0x90, 72, 90],
    ]);
  });

  test('reports a failed attempt and does not retry it', async () => {
    const { connection, bluetooth, getConnectionState } = await createDeviceFixture();
    bluetooth.setConnectionFailure('notMidiDevice');

    connection.connect(KEYBOARD);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getConnectionState()).toMatchObject({
      status: 'disconnected',
      failure: 'notMidiDevice',
    });
    expect(bluetooth.connectionAttempts).toHaveLength(1);
  });

  test('replaces the current instrument and releases its notes', async () => {
    const { connection, bluetooth, audio } = await createConnectedFixture(KEYBOARD);

    connection.connect(VIOLIN);
    await jest.advanceTimersByTimeAsync(RESPONSE_TIME_MS);

    expect([bluetooth.keyboard.isConnected, bluetooth.violin.isConnected]).toEqual([false, true]);
    expect(audio.resetCount).toBe(1);
  });

  test('cancels an attempt in flight', async () => {
    const { connection, bluetooth } = await createDeviceFixture();
    connection.connect(KEYBOARD);

    connection.disconnect();
    await jest.advanceTimersByTimeAsync(RESPONSE_TIME_MS);

    expect(bluetooth.keyboard.isConnected).toBe(false);
  });

  test('releases the notes on disconnect', async () => {
    const { connection, audio } = await createConnectedFixture(KEYBOARD);

    connection.disconnect();

    expect(audio.resetCount).toBe(1);
  });

  test('disconnects a device that is forgotten', async () => {
    const { connection, bluetooth, savedDevices } = await createConnectedFixture(KEYBOARD);

    connection.forgetDevice(KEYBOARD.id);

    expect(bluetooth.keyboard.isConnected).toBe(false);
    expect(savedDevices.store.getState().devices).toEqual([]);
  });
});

describe('a dropped link', () => {
  test('releases the notes and exposes a deadline 30 s later', async () => {
    const { bluetooth, audio, getConnectionState } = await createConnectedFixture(KEYBOARD);

    bluetooth.dropLink();

    expect(audio.resetCount).toBe(1);
    expect(getConnectionState()).toMatchObject({
      status: 'reconnecting',
      reconnectDeadlineMs: Date.now() + 30_000,
    });
  });

  test('is retried every 2 s', async () => {
    const { bluetooth } = await createConnectedFixture(KEYBOARD);
    bluetooth.connectionAttempts.length = 0;

    bluetooth.setInstrumentsInRange(false);
    await jest.advanceTimersByTimeAsync(5_999);

    expect(bluetooth.connectionAttempts).toHaveLength(3);
  });

  test('is abandoned after 30 s and 15 attempts', async () => {
    const { bluetooth, getConnectionState } = await createConnectedFixture(KEYBOARD);
    bluetooth.connectionAttempts.length = 0;

    bluetooth.setInstrumentsInRange(false);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(bluetooth.connectionAttempts).toHaveLength(15);
    expect(getConnectionState()).toMatchObject({ device: KEYBOARD, failure: 'connectionLost' });
    expect(jest.getTimerCount()).toBe(0);
  });

  test('keeps one attempt in flight when attempts are slow', async () => {
    const { bluetooth, getConnectionState } = await createConnectedFixture(KEYBOARD);
    bluetooth.setConnectionDelay(5_000);

    bluetooth.dropLink();
    await jest.advanceTimersByTimeAsync(5_000);

    expect(getConnectionState().status).toBe('connected');
    expect(bluetooth.connectionAttempts).toHaveLength(2);
  });

  test('reconnects when Bluetooth returns at 29 s, even if the attempt ends after 30 s', async () => {
    const { bluetooth, getConnectionState } = await createConnectedFixture(KEYBOARD);
    bluetooth.setConnectionDelay(3_000);
    bluetooth.setAdapterState('off');
    await jest.advanceTimersByTimeAsync(29_000);

    bluetooth.setAdapterState('on');
    await jest.advanceTimersByTimeAsync(3_000);

    expect(getConnectionState().status).toBe('connected');
  });

  test('is abandoned when the last attempt fails after the deadline', async () => {
    const { bluetooth, getConnectionState } = await createConnectedFixture(KEYBOARD);
    bluetooth.setConnectionDelay(Infinity);
    bluetooth.setAdapterState('off');
    await jest.advanceTimersByTimeAsync(29_000);

    bluetooth.setAdapterState('on');
    await jest.advanceTimersByTimeAsync(4_000);

    expect(getConnectionState().failure).toBe('connectionLost');
  });

  test('stops retrying when the pairing was removed', async () => {
    const { bluetooth, getConnectionState } = await createConnectedFixture(KEYBOARD);
    bluetooth.setConnectionFailure('pairingRemoved');

    bluetooth.dropLink();
    await jest.advanceTimersByTimeAsync(RESPONSE_TIME_MS);

    expect(getConnectionState()).toMatchObject({
      status: 'disconnected',
      failure: 'pairingRemoved',
    });
  });

  test('connects again on Reconnect', async () => {
    const { bluetooth, connection, getConnectionState } = await createConnectedFixture(KEYBOARD);
    bluetooth.setInstrumentsInRange(false);
    await jest.advanceTimersByTimeAsync(30_000);
    bluetooth.setInstrumentsInRange(true);

    connection.reconnect();
    await jest.advanceTimersByTimeAsync(RESPONSE_TIME_MS);

    expect(getConnectionState().status).toBe('connected');
  });

  test('does not carry running status into the next connection', async () => {
    const { bluetooth, audio } = await createConnectedFixture(KEYBOARD);
    bluetooth.keyboard.pressKey(60);
    bluetooth.dropLink();
    await jest.advanceTimersByTimeAsync(RESPONSE_TIME_MS);

    bluetooth.keyboard.sendPacket([0x80, 0x80, 64, 100]);

    expect(audio.messages).toEqual([[0x90, 60, 100]]);
  });

  test('holds background playback until the retries end', async () => {
    const { bluetooth, audio } = await createConnectedFixture(KEYBOARD);

    bluetooth.setInstrumentsInRange(false);
    await jest.advanceTimersByTimeAsync(29_000);
    expect(audio.backgroundHoldCount).toBe(1);

    await jest.advanceTimersByTimeAsync(1_000);
    expect(audio.backgroundHoldCount).toBe(0);
  });
});

describe('automatic reconnection', () => {
  test('connects the last device at launch', async () => {
    const firstRun = await createConnectedFixture(KEYBOARD);
    await firstRun.dispose();

    const { getConnectionState } = await createDeviceFixture(firstRun.platform);
    await jest.advanceTimersByTimeAsync(RESPONSE_TIME_MS);

    expect(getConnectionState()).toMatchObject({ status: 'connected', device: KEYBOARD });
  });

  test('shows no failure at launch when the device is absent', async () => {
    const firstRun = await createConnectedFixture(KEYBOARD);
    await firstRun.dispose();
    firstRun.bluetooth.setInstrumentsInRange(false);

    const { getConnectionState } = await createDeviceFixture(firstRun.platform);
    await jest.advanceTimersByTimeAsync(RESPONSE_TIME_MS);

    expect(getConnectionState()).toMatchObject({ status: 'disconnected', failure: null });
  });

  test('connects when Bluetooth comes on after the retries have ended', async () => {
    const { bluetooth, getConnectionState } = await createConnectedFixture(KEYBOARD);
    bluetooth.setAdapterState('off');
    await jest.advanceTimersByTimeAsync(60_000);

    bluetooth.setAdapterState('on');
    await jest.advanceTimersByTimeAsync(RESPONSE_TIME_MS);

    expect(getConnectionState().status).toBe('connected');
  });

  test('connects on return to the foreground', async () => {
    const { bluetooth, platform, getConnectionState } = await createConnectedFixture(KEYBOARD);
    platform.lifecycle.setInForeground(false);
    bluetooth.setInstrumentsInRange(false);
    await jest.advanceTimersByTimeAsync(60_000);
    bluetooth.setInstrumentsInRange(true);

    platform.lifecycle.setInForeground(true);
    await jest.advanceTimersByTimeAsync(RESPONSE_TIME_MS);

    expect(getConnectionState().status).toBe('connected');
  });

  test('leaves a device that the user disconnected', async () => {
    const firstRun = await createConnectedFixture(KEYBOARD);
    firstRun.connection.disconnect();
    await firstRun.dispose();

    const { getConnectionState } = await createDeviceFixture(firstRun.platform);

    expect(getConnectionState().status).toBe('disconnected');
  });
});
