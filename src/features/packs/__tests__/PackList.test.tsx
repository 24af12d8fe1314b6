import { screen } from '@testing-library/react-native';
import {
  pressControl,
  renderSoundScreens,
  runAndSettle,
} from '../../../../test/support/renderSoundScreens';

async function renderOfflineStore() {
  const app = await renderSoundScreens({ isOnline: false });
  await pressControl('Store', 'tab');
  return app;
}

test('explains the missing packs on an offline first launch', async () => {
  await renderOfflineStore();

  expect(screen.getByText('Connect to see the sound packs.')).toBeVisible();
});

test('lists the packs when the network returns', async () => {
  const { phone } = await renderOfflineStore();

  await runAndSettle(() => phone.network.setOnline(true));

  expect(await screen.findByText('Paid Strings')).toBeVisible();
});
