import { DEFAULT_INSTRUMENT_SETTINGS } from '../instrumentSettings';
import {
  createConnectedFixture,
  createDeviceFixture,
  KEYBOARD,
  readSentSettings,
  RESPONSE_TIME_MS,
  VIOLIN,
} from './createDeviceFixture';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.restoreAllMocks());

test('sends the settings SysEx, then RPN 0 on the chosen channel', async () => {
  const { savedDevices, bluetooth } = await createConnectedFixture(VIOLIN);
  bluetooth.violin.writtenPackets.length = 0;

  savedDevices.updateSettings(VIOLIN.id, {
    bendRange: 12,
    smoothing: 50,
    curve: 'hard',
    midiChannel: 3,
  });

  expect(bluetooth.violin.writtenPackets.map(bytes => Buffer.from(bytes).toString('hex'))).toEqual([
    '8080f07d534901010c32020280f780b26500',
    '8080b2640080b2060c80b2260080b2657f',
    '8080b2647f',
  ]);
});

test('sends the settings on each connection', async () => {
  const { bluetooth } = await createConnectedFixture(VIOLIN);

  bluetooth.dropLink();
  await jest.advanceTimersByTimeAsync(RESPONSE_TIME_MS);

  expect(readSentSettings(bluetooth.violin)).toHaveLength(2);
});

test('sends a burst of changes at most every 100 ms, ending with the last value', async () => {
  const { savedDevices, bluetooth } = await createConnectedFixture(VIOLIN);
  bluetooth.violin.writtenPackets.length = 0;

  for (let bendRange = 3; bendRange <= 7; bendRange++) {
    savedDevices.updateSettings(VIOLIN.id, { bendRange });
    await jest.advanceTimersByTimeAsync(30);
  }
  await jest.advanceTimersByTimeAsync(1_000);

  expect(readSentSettings(bluetooth.violin).map(([bendRange]) => bendRange)).toEqual([3, 6, 7]);
});

test('writes nothing to a generic device', async () => {
  const { bluetooth } = await createConnectedFixture(KEYBOARD);

  expect(bluetooth.keyboard.writtenPackets).toEqual([]);
});

test('hears a generic device on every channel', async () => {
  const { audio } = await createConnectedFixture(KEYBOARD);

  expect(audio.profile).toMatchObject({ midiChannel: null, bendRange: 2, smoothing: 0 });
});

test('applies a change to the router at once', async () => {
  const { savedDevices, audio } = await createConnectedFixture(VIOLIN);

  savedDevices.updateSettings(VIOLIN.id, { curve: 'soft', midiChannel: 5 });

  expect(audio.profile).toMatchObject({ curve: 'soft', midiChannel: 5 });
});

test('hears every channel of a smart instrument with MPE on', async () => {
  const { savedDevices, audio } = await createConnectedFixture(VIOLIN);

  savedDevices.setMpeEnabled(VIOLIN.id, true);

  expect(audio.profile).toMatchObject({ isMpeEnabled: true, midiChannel: null });
});

test('keeps the settings and the MPE switch over a restart', async () => {
  const firstRun = await createConnectedFixture(VIOLIN);
  firstRun.savedDevices.updateSettings(VIOLIN.id, { bendRange: 24 });
  firstRun.savedDevices.setMpeEnabled(VIOLIN.id, true);
  await firstRun.dispose();

  const { audio } = await createDeviceFixture(firstRun.platform);
  await jest.advanceTimersByTimeAsync(RESPONSE_TIME_MS);

  expect(audio.profile).toMatchObject({ bendRange: 24, isMpeEnabled: true });
});

test('deletes the stored settings of a forgotten device', async () => {
  const { connection, savedDevices, database } = await createConnectedFixture(VIOLIN);

  connection.forgetDevice(VIOLIN.id);
  await savedDevices.saveChanges();

  expect(await database.execute('SELECT * FROM instrument_settings')).toEqual([]);
});

test.each([{ bendRange: 0 }, { bendRange: 25 }, { smoothing: 101 }, { midiChannel: 1.5 }])(
  'refuses %o and keeps the settings',
  async changes => {
    const { savedDevices } = await createConnectedFixture(VIOLIN);

    expect(() => savedDevices.updateSettings(VIOLIN.id, changes)).toThrow(Object.keys(changes)[0]);
    expect(savedDevices.findDevice(VIOLIN.id)?.settings).toEqual(DEFAULT_INSTRUMENT_SETTINGS);
  },
);

test('reports a failed write and stores the change on the next attempt', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { savedDevices, database } = await createConnectedFixture(VIOLIN);
  await database.execute('PRAGMA query_only = ON');
  savedDevices.updateSettings(VIOLIN.id, { bendRange: 7 });
  await savedDevices.saveChanges();
  expect(savedDevices.store.getState().hasSaveFailed).toBe(true);

  await database.execute('PRAGMA query_only = OFF');
  await savedDevices.saveChanges();

  expect(await database.execute('SELECT bend_range FROM instrument_settings')).toEqual([
    { bend_range: 7 },
  ]);
});
