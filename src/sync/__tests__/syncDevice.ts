import { v4 as createUuid } from 'uuid';
import { MemoryApi, TEST_PASSWORD } from '../../../dev/apiServer/MemoryApi';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { AccountService } from '../../account/AccountService';
import { ApiError } from '../../api/ApiError';
import { presetSchema } from '../../presets/preset';
import { createCoreServices } from '../../runtime/coreServices';
import { liveSetupSchema } from '../../setups/liveSetup';
import { waitUntil } from '../../utilities/waitUntil';
import { DocumentCollection } from '../DocumentCollection';
import { createLibrarySync } from '../librarySync';

const EMAIL = 'player@example.com';
export const OTHER_EMAIL = 'other@example.com';

export function createLostResponseError() {
  return new ApiError('The response was lost', null);
}

/** Sends requests to `server` in process. `hooks` run around each one, and may throw. */
function createHookedApi(server, hooks) {
  return {
    resolveUrl: path => path,
    async sendRequest({ method = 'GET', url, params, data, token }) {
      const request = { method, path: url, since: params?.since, body: data, token };
      await hooks.beforeRequest(request);
      const { status, body } = JSON.parse(JSON.stringify(server.handleRequest(request)));
      await hooks.beforeResponse(request);
      if (status >= 400) {
        throw new ApiError(body.error.message, status, body.error.code, body.error.current);
      }
      return body;
    },
  };
}

function waitUntilLoaded(collection) {
  return waitUntil(collection.store, state => state.status === 'ready');
}

/** One phone with the real collections, account service and sync, on real SQLite. */
export async function createGuestDevice(server = new MemoryApi(), platform = createTestPlatform()) {
  const { services } = await createCoreServices(platform);
  const hooks = { beforeRequest: _request => {}, beforeResponse: _request => {} };
  const dependencies = { ...services, api: createHookedApi(server, hooks), timer: platform.timer };
  const presets = new DocumentCollection({
    ...services,
    tableName: 'presets',
    schema: presetSchema,
  });
  const setups = new DocumentCollection({
    ...services,
    tableName: 'setups',
    schema: liveSetupSchema,
  });
  const accountService = new AccountService(dependencies);
  const librarySync = createLibrarySync({ ...dependencies, tables: [presets, setups] });
  await Promise.all([presets.load(), setups.load()]);
  const waitForCollections = () => Promise.all([presets, setups].map(waitUntilLoaded));

  return {
    ...services,
    platform,
    hooks,
    presets,
    setups,
    librarySync,
    synchronize: librarySync.synchronize,
    signIn: (email = EMAIL) =>
      accountService.signIn({ email, password: TEST_PASSWORD }).then(waitForCollections),
    signOut: () => accountService.signOut().then(waitForCollections),
    createPreset: async name =>
      (await presets.save({ id: createUuid(), name, baseSoundId: 'sine' })).id,
    renamePreset: (id, name) => presets.update(id, preset => ({ ...preset, name })),
    getPresetNames: () =>
      [...presets.store.getState().documents.values()].map(preset => preset.name).sort(),
  };
}

export async function createSignedInDevice(server = new MemoryApi()) {
  const device = await createGuestDevice(server);
  await device.signIn();
  return device;
}

/** Returns two phones of one account that both hold the synced preset "Original". */
export async function createSyncedPair() {
  const server = new MemoryApi();
  const first = await createSignedInDevice(server);
  const second = await createSignedInDevice(server);
  const presetId = await first.createPreset('Original');
  await first.synchronize();
  await second.synchronize();
  return { server, first, second, presetId };
}

/** Runs `action` in the hook of the next request only. */
export function runOnce(hooks, hookName, action) {
  hooks[hookName] = request => {
    hooks[hookName] = () => {};
    return action(request);
  };
}
