import { createAudioHarness } from '../../../test/audioEngine/harness';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { loadAppSettings } from '../../settings/appSettings';
import { yieldToEventLoop } from '../../utilities/yieldToEventLoop';
import { Tuner } from '../Tuner';

let harness;
let platform;
let settings;
let tuner;

beforeEach(async () => {
  harness = await createAudioHarness();
  platform = createTestPlatform();
  settings = await loadAppSettings(platform.keyValueStorage);
  tuner = new Tuner({ audioEngine: harness.engine, platform, settings });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(async () => {
  await tuner.dispose();
  await harness.dispose();
  jest.restoreAllMocks();
});

function playTone(toneHz) {
  platform.microphone.toneHz = toneHz;
  platform.microphone.emitInput(0.4);
}

async function waitForStatus(status) {
  while (tuner.store.getState().status !== status) {
    await yieldToEventLoop();
  }
  await yieldToEventLoop();
}

describe('readings', () => {
  beforeEach(() => tuner.setVisible(true));

  test('reads the note that the microphone hears', () => {
    playTone(445);

    expect(tuner.store.getState().reading).toMatchObject({
      note: 69,
      cents: expect.closeTo(19.56),
    });
  });

  test('follows a change of the reference pitch', async () => {
    await settings.update({ a4Hz: 445 });
    playTone(445);

    expect(tuner.store.getState().reading).toMatchObject({
      cents: expect.closeTo(0),
      isInTune: true,
    });
  });

  test('keeps a note in the history after it ends', () => {
    playTone(445);
    playTone(null);

    expect(tuner.store.getState()).toMatchObject({
      reading: null,
      history: expect.arrayContaining([expect.objectContaining({ note: 69 })]),
    });
  });

  test('gives one haptic for a note that wavers in and out of tune', () => {
    [445, 440, 445, 440].forEach(playTone);

    expect(platform.haptics.impactCount).toBe(1);
  });

  test('gives a haptic for each note that is brought in tune', () => {
    [440, 220].forEach(playTone);

    expect(platform.haptics.impactCount).toBe(2);
  });
});

describe('microphone use', () => {
  test('stays off until the tuner is visible', async () => {
    platform.lifecycle.setInForeground(true);
    await yieldToEventLoop();

    expect(platform.microphone.isRecording).toBe(false);
  });

  test('records in the recording category, with the screen awake', async () => {
    await tuner.setVisible(true);

    expect(platform.microphone.isRecording).toBe(true);
    expect(harness.session.category).toBe('playAndRecord');
    expect(platform.keepAwake.isEnabled).toBe(true);
  });

  test('releases everything when the tuner is hidden', async () => {
    await tuner.setVisible(true);

    await tuner.setVisible(false);

    expect(platform.microphone.isRecording).toBe(false);
    expect(harness.session.category).toBe('playback');
    expect(platform.keepAwake.isEnabled).toBe(false);
  });

  test('ends off when the tuner is hidden while it is starting', async () => {
    void tuner.setVisible(true);
    await Promise.resolve();

    await tuner.setVisible(false);

    expect(platform.microphone.isRecording).toBe(false);
  });

  test('stops when the app goes to the background', async () => {
    await tuner.setVisible(true);

    platform.lifecycle.setInForeground(false);
    await waitForStatus('stopped');

    expect(platform.microphone.isRecording).toBe(false);
  });

  test('stops for a call', async () => {
    await tuner.setVisible(true);

    harness.session.beginInterruption();
    await waitForStatus('interrupted');

    expect(platform.microphone.isRecording).toBe(false);
  });

  test('resumes after a call', async () => {
    await tuner.setVisible(true);
    harness.session.beginInterruption();
    await waitForStatus('interrupted');

    harness.session.endInterruption();
    await waitForStatus('listening');

    expect(platform.microphone.isRecording).toBe(true);
  });
});

describe('permission', () => {
  test('shows no prompt before the user asks for it', async () => {
    platform.permissions.setStatus('microphone', 'requestable');

    await tuner.setVisible(true);

    expect(tuner.store.getState().status).toBe('permissionRequired');
    expect(platform.permissions.promptedPermissions).toEqual([]);
  });

  test('reports a permanent refusal that only the request reveals', async () => {
    platform.permissions.setStatus('microphone', 'requestable');
    platform.permissions.requestPermission = async () => 'denied';
    await tuner.setVisible(true);

    await tuner.requestPermission();

    expect(tuner.store.getState().status).toBe('permissionDenied');
  });

  test('listens on return from granting it in the settings app', async () => {
    platform.permissions.setStatus('microphone', 'denied');
    await tuner.setVisible(true);
    platform.lifecycle.setInForeground(false);
    platform.permissions.setStatus('microphone', 'granted');

    platform.lifecycle.setInForeground(true);
    await waitForStatus('listening');

    expect(platform.microphone.isRecording).toBe(true);
  });
});

describe('failure', () => {
  test('restores the playback category when the microphone cannot start', async () => {
    platform.microphone.isUnavailable = true;

    await tuner.setVisible(true);

    expect(tuner.store.getState().status).toBe('failed');
    expect(harness.session.category).toBe('playback');
  });

  test('listens again on a retry after an input error', async () => {
    await tuner.setVisible(true);
    platform.microphone.emitError();
    await waitForStatus('failed');

    await tuner.retry();

    expect(tuner.store.getState().status).toBe('listening');
  });
});
