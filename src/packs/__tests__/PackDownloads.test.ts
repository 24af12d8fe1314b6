import { buildSampledSound } from '../../../test/support/catalogBuilders';
import {
  createTestPhone,
  flushTasks,
  getSound,
  signInAsOwner,
  type TestLibrary,
} from '../../../test/support/createTestLibrary';
import { resolveSound } from '../../presets/soundInventory';
import { getDownloadStatus } from '../downloadStatus';
import { STALL_TIMEOUT_MS } from '../transferPack';

const PACK_ID = 'test-pack';

async function launchWithPack({ free = true } = {}) {
  const phone = createTestPhone();
  phone.server.publishSampledPack({ piano: 'first audio' }, { free });
  phone.server.publish({ sounds: [buildSampledSound('piano')] });
  const library = await phone.launch();
  if (!free) {
    await signInAsOwner(library, PACK_ID);
  }
  return { phone, library, downloadPack: () => library.packDownloads.downloadPack(PACK_ID) };
}

async function launchWithUpdate() {
  const context = await launchWithPack();
  await context.downloadPack();
  context.phone.server.publishSampledPack({ piano: 'second audio' });
  await context.library.catalog.refresh();
  return context;
}

function getStatus({ inventory, packDownloads }: TestLibrary, packId = PACK_ID) {
  const { packs, installedPacks } = inventory.getState();
  const job = packDownloads.store.getState().jobs.get(packId);
  return getDownloadStatus(packs.get(packId)!, job, installedPacks.get(packId));
}

async function loadPianoAudio(library: TestLibrary) {
  const sound = await library.soundLoader.loadPlayableSound(getSound(library, 'piano'));
  return (sound.sampleZones[0].buffer as unknown as { text: string }).text;
}

function waitForAbort({ signal }: RequestInit) {
  return new Promise<Response>((_resolve, reject) => signal?.addEventListener('abort', reject));
}

describe('a first download', () => {
  test('passes through none, queued, downloading and ready', async () => {
    const { library, downloadPack } = await launchWithPack();
    const states = new Set([getStatus(library).state]);
    library.packDownloads.store.subscribe(() => states.add(getStatus(library).state));

    await downloadPack();

    expect([...states]).toEqual(['none', 'queued', 'downloading', 'ready']);
  });

  test('reports the bytes received', async () => {
    const { library, downloadPack } = await launchWithPack();
    const jobs: unknown[] = [];
    library.packDownloads.store.subscribe(state => jobs.push(state.jobs.get(PACK_ID)));

    await downloadPack();

    const { sizeBytes } = library.catalog.store.getState().packs.get(PACK_ID)!;
    expect(jobs).toContainEqual({ state: 'downloading', receivedBytes: sizeBytes });
  });

  test('plays after an offline restart', async () => {
    const { phone, downloadPack } = await launchWithPack();
    await downloadPack();
    phone.network.setOnline(false);

    expect(await loadPianoAudio(await phone.launch())).toBe('first audio');
  });

  test('runs once when it is requested twice', async () => {
    const { phone, downloadPack } = await launchWithPack();

    await Promise.all([downloadPack(), downloadPack()]);

    expect(phone.server.downloadRequests).toHaveLength(1);
  });

  test('waits in the queue behind another pack', async () => {
    const { phone, library, downloadPack } = await launchWithPack();
    phone.server.publishSampledPack({ harp: 'audio' }, { id: 'second-pack' });
    await library.catalog.refresh();
    phone.server.downloadHandler = waitForAbort;

    void downloadPack();
    void library.packDownloads.downloadPack('second-pack');
    await flushTasks();

    expect(getStatus(library).state).toBe('downloading');
    expect(getStatus(library, 'second-pack').state).toBe('queued');
  });

  test('waits in the queue while Live Mode is open', async () => {
    const { library, downloadPack } = await launchWithPack();
    library.performanceGate.setLive(true);

    void downloadPack();
    await flushTasks();

    expect(getStatus(library).state).toBe('queued');
  });

  test('returns to none when it is cancelled', async () => {
    const { phone, library, downloadPack } = await launchWithPack();
    phone.server.downloadHandler = waitForAbort;
    const download = downloadPack();
    await flushTasks();

    library.packDownloads.cancelDownload(PACK_ID);
    await download;

    expect(getStatus(library).state).toBe('none');
  });

  test('frees its file when it is removed', async () => {
    const { phone, library, downloadPack } = await launchWithPack();
    await downloadPack();

    await library.packDownloads.removePack(PACK_ID);

    expect(getStatus(library).state).toBe('none');
    expect(phone.fileSystem.files.size).toBe(0);
  });
});

describe('a failed download', () => {
  test('discards a file with the wrong checksum', async () => {
    const { phone, library, downloadPack } = await launchWithPack();
    phone.fileSystem.isCorruptingDownloads = true;

    await downloadPack();

    expect(getStatus(library)).toMatchObject({ state: 'failed', failure: 'corrupt' });
    expect(phone.fileSystem.files.size).toBe(0);
  });

  test('discards a truncated file', async () => {
    const { phone, library, downloadPack } = await launchWithPack();
    phone.server.downloadHandler = async () => new Response('VPK1');

    await downloadPack();

    expect(getStatus(library)).toMatchObject({ state: 'failed', failure: 'corrupt' });
    expect(phone.fileSystem.files.size).toBe(0);
  });

  test('succeeds on retry when the pack was published after the last refresh', async () => {
    const { phone, library, downloadPack } = await launchWithPack();
    phone.server.publishSampledPack({ piano: 'second audio' });
    await downloadPack();

    await downloadPack();

    expect(await loadPianoAudio(library)).toBe('second audio');
  });

  test('reports a full disk before it transfers anything', async () => {
    const { phone, library, downloadPack } = await launchWithPack();
    phone.fileSystem.freeBytes = 0;

    await downloadPack();

    expect(getStatus(library)).toMatchObject({ state: 'failed', failure: 'diskFull' });
    expect(phone.server.downloadRequests).toHaveLength(0);
  });

  test('reports a disk that fills during the transfer', async () => {
    const { phone, library, downloadPack } = await launchWithPack();
    phone.server.downloadHandler = async () => {
      phone.fileSystem.freeBytes = 0;
      return new Response('VPK1');
    };

    await downloadPack();

    expect(getStatus(library)).toMatchObject({ state: 'failed', failure: 'diskFull' });
    expect(phone.fileSystem.files.size).toBe(0);
  });

  test('reports a server error', async () => {
    const { phone, library, downloadPack } = await launchWithPack();
    phone.server.downloadHandler = async () => new Response('', { status: 503 });

    await downloadPack();

    expect(getStatus(library)).toMatchObject({ state: 'failed', failure: 'server' });
  });

  test('times out when no data arrives', async () => {
    const { phone, library, downloadPack } = await launchWithPack();
    phone.server.downloadHandler = waitForAbort;
    void downloadPack();
    await flushTasks();

    await phone.timer.advance(STALL_TIMEOUT_MS);

    expect(getStatus(library)).toMatchObject({ state: 'failed', failure: 'interrupted' });
  });

  test('does not time out while the app is in the background', async () => {
    const { phone, library, downloadPack } = await launchWithPack();
    phone.server.downloadHandler = waitForAbort;
    void downloadPack();
    await flushTasks();

    phone.lifecycle.setInForeground(false);
    await phone.timer.advance(2 * STALL_TIMEOUT_MS);

    expect(getStatus(library).state).toBe('downloading');
  });
});

describe('an interrupted download', () => {
  test('starts again on return to the foreground', async () => {
    const { phone, library, downloadPack } = await launchWithPack();
    phone.lifecycle.setInForeground(false);
    phone.server.downloadHandler = () => Promise.reject(new Error('The connection was reset'));
    await downloadPack();
    phone.server.downloadHandler = null;

    phone.lifecycle.setInForeground(true);

    await waitForInstall(library);
    expect(getStatus(library).isInstalled).toBe(true);
  });

  test('starts again when the network returns', async () => {
    const { phone, library, downloadPack } = await launchWithPack();
    phone.network.setOnline(false);
    await downloadPack();
    expect(getStatus(library)).toMatchObject({ state: 'failed', failure: 'offline' });

    phone.network.setOnline(true);

    await waitForInstall(library);
    expect(getStatus(library).isInstalled).toBe(true);
  });

  test('starts again at the next launch', async () => {
    const { phone, downloadPack } = await launchWithPack();
    phone.server.downloadHandler = waitForAbort;
    void downloadPack();
    await flushTasks();

    const library = await phone.launch();

    expect(getStatus(library).state).toBe('downloading');
  });

  function waitForInstall({ inventory }: TestLibrary) {
    return new Promise(resolve => inventory.subscribe(resolve));
  }
});

describe('a paid pack', () => {
  test('is requested with the bearer token', async () => {
    const { phone, downloadPack } = await launchWithPack({ free: false });

    await downloadPack();

    expect(phone.server.downloadRequests[0].headers).toEqual({ Authorization: 'Bearer token-1' });
  });

  test('is locked after a 403', async () => {
    const { phone, library, downloadPack } = await launchWithPack({ free: false });
    phone.server.downloadHandler = async () => new Response('', { status: 403 });

    await downloadPack();

    const piano = resolveSound(library.inventory.getState(), getSound(library, 'piano'));
    expect(piano.availability).toBe('notOwned');
  });

  test('expires the session after a 401', async () => {
    const { phone, library, downloadPack } = await launchWithPack({ free: false });
    phone.server.downloadHandler = async () => new Response('', { status: 401 });

    await downloadPack();

    expect(library.session.store.getState().token).toBeNull();
  });

  test('stops downloading on sign-out', async () => {
    const { phone, library, downloadPack } = await launchWithPack({ free: false });
    phone.server.downloadHandler = waitForAbort;
    void downloadPack();
    await flushTasks();

    await library.session.end();

    expect(getStatus(library).state).toBe('none');
  });

  test('does not play from its file after sign-out', async () => {
    const { library, downloadPack } = await launchWithPack({ free: false });
    await downloadPack();

    await library.session.end();

    await expect(loadPianoAudio(library)).rejects.toThrow('notOwned');
  });
});

describe('an update', () => {
  test('is offered when the checksum changes', async () => {
    const { library } = await launchWithUpdate();

    expect(getStatus(library)).toMatchObject({ state: 'ready', isUpdateAvailable: true });
  });

  test('replaces the installed file', async () => {
    const { phone, library, downloadPack } = await launchWithUpdate();
    await loadPianoAudio(library);

    await downloadPack();

    expect(await loadPianoAudio(library)).toBe('second audio');
    expect(phone.fileSystem.files.size).toBe(1);
  });

  test('leaves the installed version working when it fails', async () => {
    const { phone, library, downloadPack } = await launchWithUpdate();
    phone.fileSystem.isCorruptingDownloads = true;

    await downloadPack();

    expect(await loadPianoAudio(library)).toBe('first audio');
  });
});
