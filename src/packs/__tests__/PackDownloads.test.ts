import { flushTasks, getSound } from '../../../test/support/createTestLibrary';
import {
  getStatus,
  launchWithPack,
  launchWithUpdate,
  loadPianoAudio,
  PACK_ID,
  waitForAbort,
} from '../../../test/support/packDownloadFixture';
import { resolveSound } from '../../presets/soundInventory';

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
