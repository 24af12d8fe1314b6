import { MemoryApi } from '../../../dev/apiServer/MemoryApi';
import { ApiError } from '../../api/ApiError';
import { yieldToEventLoop } from '../../utilities/yieldToEventLoop';
import {
  createGuestDevice,
  createLostResponseError,
  createSignedInDevice,
  createSyncedPair,
  OTHER_EMAIL,
  runOnce,
} from './syncDevice';

async function synchronizeInOrder(...devices) {
  for (const device of devices) {
    await device.synchronize();
  }
}

function loseResponse() {
  throw createLostResponseError();
}

test('an edit reaches the other phone', async () => {
  const { first, second, presetId } = await createSyncedPair();
  await first.renamePreset(presetId, 'Edited');
  await synchronizeInOrder(first, second);
  expect(second.getPresetNames()).toEqual(['Edited']);
});

test('a deletion reaches the other phone', async () => {
  const { first, second, presetId } = await createSyncedPair();
  await first.presets.remove(presetId);
  await synchronizeInOrder(first, second);
  expect(second.getPresetNames()).toEqual([]);
});

test('concurrent edits keep the first and save the second as a named copy', async () => {
  const { first, second, presetId } = await createSyncedPair();
  await first.renamePreset(presetId, 'First');
  await second.renamePreset(presetId, 'Second');
  await synchronizeInOrder(first, second, first);
  expect(first.getPresetNames()).toEqual(['First', 'Second (other edit)']);
});

test('the same edit on both phones makes no copy', async () => {
  const { first, second, presetId } = await createSyncedPair();
  await first.renamePreset(presetId, 'Same');
  // The two edits differ in `updatedAt`.
  await new Promise(resolve => setTimeout(resolve, 2));
  await second.renamePreset(presetId, 'Same');
  await synchronizeInOrder(first, second);
  expect(second.getPresetNames()).toEqual(['Same']);
});

test('the copy of a 40-character name stays within the limit', async () => {
  const { first, second, presetId } = await createSyncedPair();
  await first.renamePreset(presetId, 'First');
  await second.renamePreset(presetId, 'x'.repeat(40));
  await synchronizeInOrder(first, second);
  expect(second.getPresetNames()).toEqual(['First', `${'x'.repeat(27)} (other edit)`]);
});

test('an edit beats an earlier deletion', async () => {
  const { first, second, presetId } = await createSyncedPair();
  await first.presets.remove(presetId);
  await second.renamePreset(presetId, 'Edited');
  await synchronizeInOrder(first, second, first);
  expect(first.getPresetNames()).toEqual(['Edited']);
});

test('an edit beats a later deletion', async () => {
  const { first, second, presetId } = await createSyncedPair();
  await first.renamePreset(presetId, 'Edited');
  await second.presets.remove(presetId);
  await synchronizeInOrder(first, second);
  expect(second.getPresetNames()).toEqual(['Edited']);
});

test('an edit after a lost response makes no copy', async () => {
  const { first, second, presetId } = await createSyncedPair();
  await first.renamePreset(presetId, 'Unanswered');
  runOnce(first.hooks, 'beforeResponse', loseResponse);
  await first.synchronize();
  await first.renamePreset(presetId, 'Final');
  await synchronizeInOrder(first, second);
  expect(second.getPresetNames()).toEqual(['Final']);
});

test('an edit during an upload is uploaded too', async () => {
  const { first, second, presetId } = await createSyncedPair();
  await first.renamePreset(presetId, 'Sent');
  runOnce(first.hooks, 'beforeResponse', () => first.renamePreset(presetId, 'During'));
  await synchronizeInOrder(first, second);
  expect(second.getPresetNames()).toEqual(['During']);
});

test('a pull does not overwrite an edit made during its request', async () => {
  const { first, second, presetId } = await createSyncedPair();
  await first.renamePreset(presetId, 'Remote');
  await first.synchronize();
  runOnce(second.hooks, 'beforeResponse', () => second.renamePreset(presetId, 'Local'));
  await second.synchronize();
  expect(second.getPresetNames()).toEqual(['Local']);
});

test('a pull reads every page', async () => {
  const { first, second } = await createSyncedPair();
  for (let index = 0; index < 230; index++) {
    await first.createPreset(`Preset ${index}`);
  }
  await synchronizeInOrder(first, second);
  expect(second.getPresetNames()).toHaveLength(231);
});

describe.each([422, 500])('a record answered with %i', status => {
  async function synchronizeWithRejection() {
    const pair = await createSyncedPair();
    await pair.first.createPreset('Rejected');
    await pair.first.createPreset('Accepted');
    pair.first.hooks.beforeRequest = request => {
      if (request.body?.content.name === 'Rejected') {
        throw new ApiError('Rejected', status, 'rejected');
      }
    };
    await synchronizeInOrder(pair.first, pair.second);
    return pair;
  }

  test('blocks no other record', async () => {
    const { second } = await synchronizeWithRejection();
    expect(second.getPresetNames()).toEqual(['Accepted', 'Original']);
  });

  test('is reported by name', async () => {
    const { first } = await synchronizeWithRejection();
    expect(first.librarySync.store.getState().rejectedRecords).toEqual([
      { name: 'Rejected', errorCode: 'rejected' },
    ]);
  });
});

test('a request without a response reports that the phone is offline', async () => {
  const device = await createSignedInDevice();
  device.hooks.beforeRequest = loseResponse;
  await device.synchronize();
  expect(device.librarySync.store.getState().status).toBe('offline');
});

test('no request is sent until Live Mode closes', async () => {
  const device = await createSignedInDevice();
  const sentWhileLive = [];
  device.hooks.beforeRequest = () =>
    sentWhileLive.push(device.performanceGate.store.getState().isLive);
  device.performanceGate.setLive(true);
  const sync = device.synchronize();
  await yieldToEventLoop();
  device.performanceGate.setLive(false);
  await sync;
  expect(sentWhileLive).toEqual([false, false]);
});

describe('accounts on one phone', () => {
  test("a guest's library attaches to the account", async () => {
    const server = new MemoryApi();
    const guest = await createGuestDevice(server);
    const second = await createSignedInDevice(server);
    await guest.createPreset('From a guest');
    await guest.signIn();
    await synchronizeInOrder(guest, second);
    expect(second.getPresetNames()).toEqual(['From a guest']);
  });

  test('signing out hides the library from the guest', async () => {
    const { first } = await createSyncedPair();
    await first.signOut();
    expect(first.getPresetNames()).toEqual([]);
  });

  test("another account neither sees nor uploads the first one's unsynced preset", async () => {
    const server = new MemoryApi();
    const device = await createSignedInDevice(server);
    await device.createPreset('Private');
    await device.signOut();
    await device.signIn(OTHER_EMAIL);
    await device.synchronize();
    expect(device.getPresetNames()).toEqual([]);
    expect(server.getTable(encodeURIComponent(OTHER_EMAIL), 'presets').readPage(0).records).toEqual(
      [],
    );
  });

  test("another account cannot change the first one's preset by its id", async () => {
    const { first, presetId } = await createSyncedPair();
    await first.signIn(OTHER_EMAIL);
    await first.renamePreset(presetId, 'Changed');
    await first.presets.remove(presetId);
    await first.signIn();
    expect(first.getPresetNames()).toEqual(['Original']);
  });

  test('an unsynced preset survives signing out and in', async () => {
    const device = await createSignedInDevice();
    await device.createPreset('Unsynced');
    await device.signOut();
    await device.signIn();
    expect(device.getPresetNames()).toEqual(['Unsynced']);
  });

  test('a response that arrives after an account switch is not applied to the new account', async () => {
    const { first, second } = await createSyncedPair();
    await first.createPreset('Private');
    await first.synchronize();
    runOnce(second.hooks, 'beforeResponse', () => second.signIn(OTHER_EMAIL));
    await second.synchronize();
    await second.presets.load();
    expect(second.getPresetNames()).toEqual([]);
  });
});
