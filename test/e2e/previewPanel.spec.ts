import { TEST_PASSWORD } from '../../dev/apiServer/MemoryApi';
import { startMemoryServer } from '../../dev/apiServer/startMemoryServer';
import { submitSignIn } from './support/accounts';
import { API_URL, PREVIEW_URL } from './support/addresses';
import { expect, test } from './support/fixtures';

test('the computer keyboard plays the simulated instrument', async ({ phone, page }) => {
  await phone.launch();
  await page.setViewportSize({ width: 1200, height: 960 });
  await page.goto(`${PREVIEW_URL}/?api=${API_URL}`);
  const screen = page.frameLocator('iframe');
  await screen.getByRole('button', { name: /Stage Keys 49/ }).click();
  await expect(screen.getByText('Connected', { exact: true })).toBeVisible();

  await page.keyboard.down('KeyH');

  await expect
    .poll(() => page.evaluate(() => frames[0].preview!.runtime.midiRouter.getPitchReading()))
    .toMatchObject({ pitch: 69, isHeld: true });
});

test('the preview signs in and syncs against the in-memory API', async ({ phone }) => {
  const server = await startMemoryServer();
  try {
    await phone.launch({ apiUrl: server.url });
    await phone.openTab('Account');
    await phone.tapButton('Sign in');

    await submitSignIn(phone, 'player@example.com', TEST_PASSWORD);

    await expect(phone.getText('Up to date')).toBeVisible();
  } finally {
    server.close();
  }
});
