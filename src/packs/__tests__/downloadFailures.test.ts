import { flushTasks, type TestLibrary } from '../../../test/support/createTestLibrary';
import {
  getStatus,
  launchWithPack,
  loadPianoAudio,
  waitForAbort,
} from '../../../test/support/packDownloadFixture';
import { STALL_TIMEOUT_MS } from '../transferPack';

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
