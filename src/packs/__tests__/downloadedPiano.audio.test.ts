import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { requireServerPython, SERVER_DIRECTORY } from '../../../dev/tools/serverPython';
import { getCents, getRms } from '../../../test/audioEngine/analysis';
import { renderSeconds } from '../../../test/audioEngine/hostContext';
import {
  computeSpectrum,
  findSpectralPeak,
  getSpectralCentroid,
} from '../../../test/audioEngine/spectrum';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { convertPitchToFrequency } from '../../midi/pitch';
import { createRuntime, type Runtime } from '../../runtime/createRuntime';

const SOUND_ID = 'grand-piano';
const PACK_ID = 'stage-essentials';
/** The first run renders the samples. */
const SETUP_TIMEOUT_MS = 600000;

let runtime: Runtime;

async function startCatalogServer() {
  const output = execFileSync(
    requireServerPython(),
    ['-m', 'versine.catalog', 'export', '--sound', SOUND_ID],
    {
      cwd: SERVER_DIRECTORY,
      encoding: 'utf8',
    },
  );
  const { packFiles, ...catalog } = JSON.parse(output);
  const server = createServer((request, response) => {
    const isDownload = request.url === `/packs/${PACK_ID}/download`;
    response.end(isDownload ? readFileSync(packFiles[PACK_ID]) : JSON.stringify(catalog));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}

function renderNote(note: number, velocity: number) {
  const { audioEngine, midiRouter } = runtime;
  midiRouter.pressKey(note, velocity);
  const audio = renderSeconds(audioEngine.context, 0.7);
  midiRouter.releaseKey(note);
  midiRouter.silenceAll();
  renderSeconds(audioEngine.context, 0.3);
  return { rms: getRms(audio.left), spectrum: computeSpectrum(audio.left, audio.sampleRate) };
}

beforeAll(async () => {
  const server = await startCatalogServer();
  const platform = createTestPlatform({
    apiBaseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
  });
  const onlineRuntime = await createRuntime(platform);
  await onlineRuntime.catalog.refresh();
  await onlineRuntime.packDownloads.downloadPack(PACK_ID);
  await onlineRuntime.dispose();
  server.close();
  server.closeAllConnections();
  platform.network.setOnline(false);

  runtime = await createRuntime(platform);
  await runtime.audioEngine.start();
  await runtime.soundSelection.selectSound(runtime.catalog.store.getState().sounds.get(SOUND_ID)!);
}, SETUP_TIMEOUT_MS);

afterAll(() => runtime.dispose());

test('loads the downloaded piano with the network off', () => {
  expect(runtime.soundSelection.store.getState()).toMatchObject({
    status: 'ready',
    playing: { id: SOUND_ID },
  });
});

test.each([45, 60, 69, 83])('plays note %i audibly and within 5 cents', note => {
  const expectedHz = convertPitchToFrequency(note, 440);

  const { rms, spectrum } = renderNote(note, 100);

  const peak = findSpectralPeak(spectrum, expectedHz / 1.2, expectedHz * 1.2);
  expect(rms).toBeGreaterThan(0.003);
  expect(Math.abs(getCents(peak.frequencyHz, expectedHz))).toBeLessThan(5);
});

test('is louder at a higher velocity', () => {
  expect(renderNote(60, 120).rms).toBeGreaterThan(2 * renderNote(60, 30).rms);
});

test('is brighter at a higher velocity', () => {
  const softCentroidHz = getSpectralCentroid(renderNote(60, 30).spectrum);

  expect(getSpectralCentroid(renderNote(60, 120).spectrum)).toBeGreaterThan(1.1 * softCentroidHz);
});
