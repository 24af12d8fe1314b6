import type { Platform } from '../../src/platform/Platform';
import type { KeyValueStorage } from '../../src/platform/storage';
import { createStandIns } from '../standIns/createStandIns';
import { FakeBilling } from '../standIns/FakeBilling';
import { createPlainTokenStorage } from '../standIns/memoryStorage';
import { createBrowserAudio } from './browserAudio';
import { PreviewFileSystem } from './PreviewFileSystem';
import { PreviewMicrophone } from './PreviewMicrophone';
import { openPreviewSqlConnection } from './previewSqlConnection';

const DEFAULT_API_URL = 'http://127.0.0.1:8000';

const browserStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
};

/** The `api` query parameter selects the server. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- PreviewPlatform is derived from it.
export async function createPreviewPlatform() {
  return {
    ...createStandIns(),
    apiBaseUrl: new URLSearchParams(location.search).get('api') ?? DEFAULT_API_URL,
    openSqlConnection: openPreviewSqlConnection,
    billing: new FakeBilling(browserStorage),
    keyValueStorage: browserStorage,
    tokenStorage: createPlainTokenStorage(browserStorage),
    fileSystem: await PreviewFileSystem.open(),
    audio: createBrowserAudio(),
    microphone: new PreviewMicrophone(),
  } satisfies Platform;
}

export type PreviewPlatform = Awaited<ReturnType<typeof createPreviewPlatform>>;
