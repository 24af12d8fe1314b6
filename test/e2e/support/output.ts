import { expect, type Page } from '@playwright/test';
import { getCents, getPeak } from '../../audioEngine/analysis';
import { measureFrequency } from '../../audioEngine/spectrum';

const SILENCE_PEAK = 1e-4;
const AUDIBLE_PEAK = 0.005;

async function readOutput(page: Page) {
  const output = await page.evaluate(() => window.preview!.platform.audio.readOutput());
  return { samples: Float32Array.from(output.samples), sampleRate: output.sampleRate };
}

function pollOutputPeak(page: Page) {
  return expect.poll(async () => getPeak((await readOutput(page)).samples));
}

export function expectOutputFrequency(page: Page, expectedHz: number) {
  return expect
    .poll(async () => {
      const { samples, sampleRate } = await readOutput(page);
      return Math.abs(getCents(measureFrequency(samples, sampleRate), expectedHz));
    })
    .toBeLessThan(1);
}

export function expectSound(page: Page) {
  return pollOutputPeak(page).toBeGreaterThan(AUDIBLE_PEAK);
}

export function expectSilence(page: Page) {
  return pollOutputPeak(page).toBeLessThan(SILENCE_PEAK);
}
