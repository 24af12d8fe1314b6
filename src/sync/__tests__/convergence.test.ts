import * as fc from 'fast-check';
import { v4 as createUuid } from 'uuid';
import { MemoryApi } from '../../../dev/apiServer/MemoryApi';
import { CONFLICT_NAME_SUFFIX } from '../conflictResolution';
import { createLostResponseError, createSignedInDevice } from './syncDevice';

const HOUR_MS = 60 * 60 * 1000;
const CLOCK_SKEWS_MS = [-48 * HOUR_MS, 0, 5 * HOUR_MS];
const COLLECTION_NAMES = ['presets', 'setups'];

const editArbitrary = fc.record({
  kind: fc.constantFrom('create', 'edit', 'edit', 'edit', 'delete'),
  collectionName: fc.constantFrom(...COLLECTION_NAMES),
  documentIndex: fc.nat(1),
});
const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  edit: editArbitrary,
  // What happens to each request of the sync that follows the edit; null is no sync.
  requestEvents: fc.option(
    fc.array(
      fc.oneof(fc.constantFrom('deliver', 'deliver', 'loseRequest', 'loseResponse'), editArbitrary),
      { maxLength: 4 },
    ),
    { freq: 3 },
  ),
});

function listDocuments(device, collectionName) {
  const documents = [...device[collectionName].store.getState().documents.values()];
  // The first version number of a name orders documents without depending on random ids.
  return documents.sort((first, second) => parseInt(first.name, 10) - parseInt(second.name, 10));
}

/**
 * Each write gets a unique version number as its name. A version may disappear only when a user
 * edits or deletes that very version, so `expectedVersions` holds those that must survive.
 */
async function simulate(steps) {
  const server = new MemoryApi();
  const devices = await Promise.all(CLOCK_SKEWS_MS.map(() => createSignedInDevice(server)));
  const expectedVersions = new Set<number>();
  let versionCount = 0;

  async function applyEdit(deviceIndex, { kind, collectionName, documentIndex }) {
    jest.setSystemTime(Date.UTC(2027, 0, 1) + versionCount * 1000 + CLOCK_SKEWS_MS[deviceIndex]);
    const collection = devices[deviceIndex][collectionName];
    const target =
      kind === 'create'
        ? undefined
        : listDocuments(devices[deviceIndex], collectionName)[documentIndex];
    if (target) {
      expectedVersions.delete(parseInt(target.name, 10));
    }
    if (target && kind === 'delete') {
      return collection.remove(target.id);
    }
    expectedVersions.add(++versionCount);
    const newDocument = { id: createUuid(), baseSoundId: 'sine', slots: [], createdAt: '' };
    return collection.save({ ...(target ?? newDocument), name: String(versionCount) });
  }

  async function synchronizeWithEvents(deviceIndex, requestEvents) {
    const { hooks, synchronize } = devices[deviceIndex];
    const remainingEvents = [...requestEvents];
    let event;
    hooks.beforeRequest = () => {
      event = remainingEvents.shift();
      return event === 'loseRequest' && Promise.reject(createLostResponseError());
    };
    hooks.beforeResponse = () =>
      event === 'loseResponse'
        ? Promise.reject(createLostResponseError())
        : event?.kind && applyEdit(deviceIndex, event);
    await synchronize();
  }

  for (const { deviceIndex, edit, requestEvents } of steps) {
    await applyEdit(deviceIndex, edit);
    if (requestEvents) {
      await synchronizeWithEvents(deviceIndex, requestEvents);
    }
  }
  for (const deviceIndex of [0, 1, 2, 0, 1]) {
    await synchronizeWithEvents(deviceIndex, []);
  }
  return { devices, expectedVersions };
}

beforeAll(() => {
  jest.useFakeTimers({ doNotFake: ['setTimeout', 'clearTimeout', 'nextTick', 'queueMicrotask'] });
});

afterAll(() => {
  jest.useRealTimers();
});

test('three phones converge with no edit lost', async () => {
  let conflictCount = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 30, maxLength: 60 }), async steps => {
      const { devices, expectedVersions } = await simulate(steps);

      const libraries = devices.map(device =>
        COLLECTION_NAMES.map(name => device[name].store.getState().documents),
      );
      const names = COLLECTION_NAMES.flatMap(name => listDocuments(devices[0], name)).map(
        document => document.name,
      );
      conflictCount += names.filter(name => name.endsWith(CONFLICT_NAME_SUFFIX)).length;
      expect(libraries[1]).toEqual(libraries[0]);
      expect(libraries[2]).toEqual(libraries[0]);
      expect(names.map(name => parseInt(name, 10))).toEqual(
        expect.arrayContaining([...expectedVersions]),
      );
    }),
    { seed: 7, numRuns: 40 },
  );
  // Without conflicts the property would hold for any protocol.
  expect(conflictCount).toBeGreaterThan(100);
});
