import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { createCoreServices } from '../../runtime/coreServices';
import { createListenerSet } from '../../utilities/listenerSet';
import { EDIT_SYNC_DELAY_MS, startSyncTriggers } from '../syncTriggers';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startTriggers() {
  const platform = createTestPlatform();
  const { services } = await createCoreServices(platform);
  const synchronize = jest.fn();
  const localChanges = createListenerSet();
  const remoteChanges = createListenerSet();
  const stopTriggers = startSyncTriggers({
    ...services,
    librarySync: { synchronize },
    localChanges: [localChanges],
    remoteChanges,
  });
  return { ...services, ...platform, synchronize, localChanges, remoteChanges, stopTriggers };
}

test('syncs at launch', async () => {
  const { synchronize } = await startTriggers();
  expect(synchronize).toHaveBeenCalledTimes(1);
});

test.each([
  ['a sign-in', 1, app => app.session.begin({ id: 'player', email: 'a@example.com' }, 'token')],
  ['a return to the foreground', 1, app => app.lifecycle.setInForeground(true)],
  ['a return of the network', 1, app => app.network.setOnline(true)],
  ['a change on another phone', 1, app => app.remoteChanges.emit('presets')],
  ['a change of entitlements', 0, app => app.remoteChanges.emit('entitlements')],
])('%s causes %i sync', async (_event, syncCount, causeEvent) => {
  const app = await startTriggers();
  app.synchronize.mockClear();
  await causeEvent(app);
  expect(app.synchronize).toHaveBeenCalledTimes(syncCount);
});

test('a run of edits causes one sync', async () => {
  const { synchronize, localChanges } = await startTriggers();
  synchronize.mockClear();
  localChanges.emit();
  jest.advanceTimersByTime(EDIT_SYNC_DELAY_MS - 1);
  localChanges.emit();
  jest.runAllTimers();
  expect(synchronize).toHaveBeenCalledTimes(1);
});

test('stopping cancels the sync of the last edit', async () => {
  const { synchronize, localChanges, stopTriggers } = await startTriggers();
  synchronize.mockClear();
  localChanges.emit();
  stopTriggers();
  jest.runAllTimers();
  expect(synchronize).not.toHaveBeenCalled();
});
