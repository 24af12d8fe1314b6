import type { Locator, Page } from '@playwright/test';
import { getLargestStep, getPeak } from '../audioEngine/analysis';
import { computeSpectrum, getAmplitudeAt } from '../audioEngine/spectrum';
import { expect, test } from './support/fixtures';
import { connectInstrument } from './support/instruments';
import type { Phone } from './support/Phone';
import { getActiveTile, getTile, openLiveMode, seedSetup } from './support/setups';

const A4 = 69;
const AUDIBLE_AMPLITUDE = 0.005;
const CANDIDATE_FREQUENCIES_HZ = [262, 330, 440, 660, 880];

/** Slot 1 plays A4 at 440 Hz, and slot 3 at 880 Hz. */
async function startPerformance(phone: Phone) {
  await phone.launch();
  await connectInstrument(phone, 'Stage Keys 49');
  await seedSetup(phone, 'Friday', [
    { name: 'Low Sine', soundId: 'sine', releaseSeconds: 1.5 },
    null,
    { name: 'High Sine', soundId: 'sine', transpose: 12 },
  ]);
  await openLiveMode(phone, 'Friday');
}

function pressKey(page: Page, note: number) {
  return page.evaluate(value => window.preview!.platform.bluetooth.keyboard.pressKey(value), note);
}

function releaseKey(page: Page, note: number) {
  return page.evaluate(
    value => window.preview!.platform.bluetooth.keyboard.releaseKey(value),
    note,
  );
}

function expectSoundingFrequencies(page: Page, expectedFrequenciesHz: number[]) {
  return expect
    .poll(async () => {
      const { samples, sampleRate } = await page.evaluate(() =>
        window.preview!.platform.audio.readOutput(),
      );
      const spectrum = computeSpectrum(Float32Array.from(samples), sampleRate);
      return CANDIDATE_FREQUENCIES_HZ.filter(
        frequencyHz => getAmplitudeAt(spectrum, frequencyHz) > AUDIBLE_AMPLITUDE,
      );
    })
    .toEqual(expectedFrequenciesHz);
}

/** Returns overlapping windows of the output, from before `action` until after it. */
async function recordOutput(page: Page, action: () => Promise<void>) {
  const recorder = await page.evaluateHandle(() => {
    const windows: Float32Array[] = [];
    const interval = setInterval(
      () => windows.push(Float32Array.from(window.preview!.platform.audio.readOutput().samples)),
      150,
    );
    return { windows, interval };
  });
  await action();
  await page.waitForTimeout(400);
  return recorder.evaluate(({ windows, interval }) => {
    clearInterval(interval);
    return windows;
  });
}

async function getKeyPoint(control: Locator, id: number) {
  const { x, y, width, height } = (await control.boundingBox())!;
  return { id, x: x + width / 2, y: y + height * 0.8 };
}

test('acceptance 7: a held note rings through a slot switch without a click', async ({
  phone,
  page,
}) => {
  await startPerformance(phone);
  await pressKey(page, A4);
  await expectSoundingFrequencies(page, [440]);

  const windows = await recordOutput(page, async () => {
    await getTile(phone, 3).click();
    await pressKey(page, 64);
    await expectSoundingFrequencies(page, [440, 660]);
    await releaseKey(page, A4);
    await expectSoundingFrequencies(page, [660]);
  });

  await expect(getActiveTile(phone)).toHaveAccessibleName('3, High Sine');
  // No sum of these two sines changes faster than a 660 Hz sine with the same peak.
  const maximumStep = (Math.max(...windows.map(getPeak)) * 2 * Math.PI * 660) / 48000;
  expect(Math.max(...windows.map(getLargestStep))).toBeLessThan(maximumStep);
});

for (const [title, outageSeconds] of [
  ['acceptance 8: Live Mode reconnects when Bluetooth returns within 30 s', 29],
  ['Live Mode reconnects after a short Bluetooth outage', 3],
] as const) {
  test(title, async ({ phone, page }) => {
    await startPerformance(phone);
    await getTile(phone, 3).click();
    await pressKey(page, A4);
    await expectSoundingFrequencies(page, [880]);

    await page.evaluate(seconds => {
      const { bluetooth } = window.preview!.platform;
      bluetooth.setAdapterState('off');
      setTimeout(() => bluetooth.setAdapterState('on'), seconds * 1000);
    }, outageSeconds);

    await expect(phone.getText(/^Reconnecting · \d+ s$/)).toBeVisible();
    await expectSoundingFrequencies(page, []);
    await expect(page.getByRole('status', { name: 'Connected to Stage Keys 49' })).toBeVisible({
      timeout: 35_000,
    });
    await pressKey(page, A4);
    await expectSoundingFrequencies(page, [880]);
  });
}

test('a program change selects the tile with the next number', async ({ phone, page }) => {
  await startPerformance(phone);

  await page.evaluate(() => window.preview!.platform.bluetooth.keyboard.sendProgramChange(2));

  await expect(getActiveTile(phone)).toHaveAccessibleName('3, High Sine');
});

test('a learned footswitch selects the next filled slot', async ({ phone, page }) => {
  const pressFootswitch = () =>
    page.evaluate(() =>
      [127, 0].forEach(value =>
        window.preview!.platform.bluetooth.keyboard.sendControlChange(80, value),
      ),
    );
  await startPerformance(phone);
  await page.getByRole('switch', { name: 'MIDI learn' }).click();
  await phone.tapButton('Learn Next slot');
  await pressFootswitch();
  await expect(phone.getText('CC 80')).toBeVisible();

  await pressFootswitch();

  await pressKey(page, A4);
  await expectSoundingFrequencies(page, [880]);
});

test('dragging Volume to zero silences a held note', async ({ phone, page }) => {
  await startPerformance(phone);
  await pressKey(page, A4);
  await expectSoundingFrequencies(page, [440]);
  const slider = page.getByRole('slider', { name: 'Volume' });

  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(0, (await slider.boundingBox())!.y + 20, { steps: 5 });

  await expectSoundingFrequencies(page, []);
  await expect(slider).toHaveAttribute('aria-valuetext', '0 %');
});

test('a tile switches while two on-screen keys are held', async ({ phone, page }) => {
  await startPerformance(phone);
  await page.getByRole('switch', { name: 'Keys' }).click();
  const session = await page.context().newCDPSession(page);
  const touchPoints = [
    await getKeyPoint(phone.getButton('C 4'), 0),
    await getKeyPoint(phone.getButton('E 4'), 1),
  ];
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });

  touchPoints.push(await getKeyPoint(getTile(phone, 3), 2));
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });

  await expect(getActiveTile(phone)).toHaveAccessibleName('3, High Sine');
  await expectSoundingFrequencies(page, [262, 330]);
  await session.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
  await expectSoundingFrequencies(page, []);
});

test('a glissando note ends when the keyboard is hidden under it', async ({ phone, page }) => {
  await startPerformance(phone);
  const keysSwitch = page.getByRole('switch', { name: 'Keys' });
  await keysSwitch.click();
  const start = await getKeyPoint(phone.getButton('C 4'), 0);
  const end = await getKeyPoint(phone.getButton('A 4'), 0);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 8 });
  await expectSoundingFrequencies(page, [440]);

  await keysSwitch.dispatchEvent('click');

  await expectSoundingFrequencies(page, []);
});

test('after a kill, the app offers the same setup and slot', async ({ phone, page }) => {
  await startPerformance(phone);
  await getTile(phone, 3).click();
  await page.waitForFunction(() => localStorage.liveResume.includes('"slotIndex":2'));

  await phone.launch();
  await phone.tapButton('Resume');

  await expect(getActiveTile(phone)).toHaveAccessibleName('3, High Sine');
});

test('the last setup reopens with one tap', async ({ phone }) => {
  await startPerformance(phone);
  await phone.tapButton('Exit');
  await phone.tapButton('Leave Live Mode');
  await phone.tapButton('Live');

  await phone.tapButton('Play last setup');

  await expect(getActiveTile(phone)).toHaveAccessibleName('1, Low Sine');
});
