import {
  createLiveFixture,
  settleTasks,
  type LiveFixture,
} from '../../../test/support/createLiveFixture';

let app: LiveFixture;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await createLiveFixture();
});

async function openSetup(presetNames: (string | null)[], slotIndex?: number) {
  const setup = await app.createSetup(presetNames);
  await app.liveSession.open(setup, slotIndex);
  return setup;
}

function getState() {
  return app.liveSession.store.getState();
}

test('skips empty slots, and the others keep their numbers', async () => {
  await openSetup([null, 'A', null, 'B']);

  expect(getState().slots.map(slot => slot.index)).toEqual([1, 3]);
  expect(app.midiRouter.slots.map(Boolean)).toEqual([false, true, false, true]);
});

test('starts on the first playable slot when the requested one is empty', async () => {
  await openSetup([null, 'A', null], 2);

  expect(app.midiRouter.activeIndex).toBe(1);
});

test('loads each slot with its volume and transpose', async () => {
  const { id } = await app.createSetup(['A']);
  await app.setupLibrary.updateSlot(id, 0, { volume: 0.4, transpose: 7 });

  await app.liveSession.open(app.getSetup(id)!);

  expect(app.midiRouter.slots[0]).toMatchObject({ volume: 0.4, transpose: 7 });
});

describe('while the router prepares the slots', () => {
  async function startOpening() {
    const setup = await app.createSetup(['A']);
    // Each step lasts longer than a slice.
    app.midiRouter.preparationSteps = (function* () {
      for (let index = 0; index < 20; index++) {
        yield jest.setSystemTime(Date.now() + 10);
      }
    })();
    void app.liveSession.open(setup);
    await jest.advanceTimersByTimeAsync(1);
  }

  test('stays loading until the last step', async () => {
    await startOpening();
    expect([getState().status, app.midiRouter.slots.length]).toEqual(['loading', 1]);

    await settleTasks();

    expect(getState().status).toBe('ready');
  });

  test('stays closed after an exit', async () => {
    await startOpening();

    app.liveSession.close();
    await settleTasks();

    expect([getState().status, app.midiRouter.slots.length]).toEqual(['closed', 0]);
  });
});

test('disables a slot whose sound is unavailable', async () => {
  const setup = await app.createSetup(['A', 'B']);
  await app.createPreset('B', 'not-in-catalog');
  await app.liveSession.open(setup);

  app.liveSession.selectSlot(1);

  expect(app.midiRouter.activeIndex).toBe(0);
});

test('reports a setup with no playable slot', async () => {
  await openSetup([null]);

  expect(getState().status).toBe('unplayable');
});

test.each([
  [1, 0, 2],
  [1, 2, 0],
  [-1, 0, 2],
] as const)('steps by %d from slot %d to slot %d', async (direction, startIndex, expectedIndex) => {
  await openSetup(['A', null, 'B'], startIndex);

  app.liveSession.stepSlot(direction);

  expect(app.midiRouter.activeIndex).toBe(expectedIndex);
});

test('writes no store during a switch that comes from the note path', async () => {
  await openSetup(['A', 'B']);

  app.midiRouter.selectSlot(1);

  expect(getState().activeIndex).toBe(0);
  await settleTasks();
  expect(getState().activeIndex).toBe(1);
});

test('never changes the preset from a quick control', async () => {
  await openSetup(['A']);
  const { documents } = app.presetCollection.store.getState();

  app.liveSession.setQuickControl('cutoffHz', 500);
  app.liveSession.close();
  await settleTasks();

  expect(app.presetCollection.store.getState().documents).toBe(documents);
});

test('keeps playing a preset that is deleted during the performance', async () => {
  await openSetup(['A']);

  await app.setupLibrary.deletePreset('preset-A');

  expect(getState().slots.map(slot => slot.name)).toEqual(['A']);
  expect(app.midiRouter.slots[0]).not.toBeNull();
});

test('holds the performance gate and the screen only while open', async () => {
  const readHolds = () => [
    app.performanceGate.store.getState().isLive,
    app.platform.keepAwake.isEnabled,
  ];
  await openSetup(['A']);
  expect(readHolds()).toEqual([true, true]);

  app.liveSession.close();

  expect(readHolds()).toEqual([false, false]);
});

test('loads no slots when it is closed while loading', async () => {
  const opening = app.liveSession.open(await app.createSetup(['A']));

  app.liveSession.close();
  await opening;

  expect(getState().status).toBe('closed');
  expect(app.midiRouter.slots).toEqual([]);
});

test('offers the same setup and slot after a kill', async () => {
  const { id } = await openSetup(['A', 'B']);
  app.liveSession.selectSlot(1);
  await settleTasks();

  const restartedApp = await createLiveFixture(app.platform);

  expect(restartedApp.liveSession.resumeStore.getState().resumePoint).toEqual({
    setupId: id,
    slotIndex: 1,
  });
});

test('offers nothing to resume after an exit', async () => {
  await openSetup(['A', 'B']);
  app.liveSession.selectSlot(1);
  app.liveSession.close();
  await settleTasks();

  const restartedApp = await createLiveFixture(app.platform);

  expect(restartedApp.liveSession.resumeStore.getState().resumePoint).toBeNull();
});

test('publishes every quick control that a controller changed', async () => {
  await openSetup(['A']);

  app.liveSession.setQuickControl('cutoffHz', 500);
  app.liveSession.setQuickControl('volume', 0.3);
  await settleTasks();

  expect(getState().quickControls).toMatchObject({ cutoffHz: 500, volume: 0.3 });
});
