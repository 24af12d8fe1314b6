import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createLiveFixture,
  settleTasks,
  type LiveFixture,
} from '../../../../test/support/createLiveFixture';
import { renderLiveScreens, tapButton } from '../../../../test/support/renderLiveScreens';

let app: LiveFixture;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await createLiveFixture();
});

async function openEditor(presetNames: (string | null)[]) {
  const setup = await app.createSetup(presetNames);
  await renderLiveScreens(app);
  await tapButton(/^Friday/);
  return setup;
}

async function chooseMenuAction(label: string) {
  await app.createSetup(['A']);
  await renderLiveScreens(app);
  await tapButton('Actions for Friday');
  await tapButton(label);
}

async function moveSlotUp(name: RegExp) {
  await fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });
  await act(settleTasks);
}

test('opens a new setup in the editor', async () => {
  await renderLiveScreens(app);
  await tapButton('Create a setup');
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Wedding');

  await tapButton('Create');

  expect(screen.getByRole('heading', { name: 'Wedding' })).toBeOnTheScreen();
});

test('lists a duplicate', async () => {
  await chooseMenuAction('Duplicate');

  expect(screen.getByText('Friday copy')).toBeOnTheScreen();
});

test('lists a renamed setup under its new name', async () => {
  await chooseMenuAction('Rename');
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Sunday');

  await tapButton('Save');

  expect(screen.getByRole('button', { name: /^Sunday/ })).toBeOnTheScreen();
});

test('deletes a setup only after confirmation', async () => {
  await chooseMenuAction('Delete');
  expect(app.setupCollection.store.getState().documents.size).toBe(1);

  await tapButton('Delete');

  expect(screen.getByText('No setups yet')).toBeOnTheScreen();
});

test('reorders slots by an accessibility action', async () => {
  const { id } = await openEditor(['A', 'B']);

  await moveSlotUp(/^Slot 2: B/);

  expect(app.getSetup(id)?.slots.map(slot => slot.presetId)).toEqual(['preset-B', 'preset-A']);
});

test('reverts and reports an edit that could not be stored', async () => {
  await openEditor(['A', 'B']);
  await app.database.execute('DROP TABLE setups');

  await moveSlotUp(/^Slot 2: B/);
  await tapButton('OK');

  expect(screen.getByRole('button', { name: /^Slot 1: A/ })).toBeOnTheScreen();
});

test('stores the transpose of a slot', async () => {
  const { id } = await openEditor(['A']);
  await tapButton(/^Slot 1/);

  await fireEvent(screen.getByRole('adjustable', { name: 'Transpose' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  await act(settleTasks);

  expect(app.getSetup(id)?.slots[0].transpose).toBe(-1);
});

test('offers no 17th slot', async () => {
  await openEditor(Array(16).fill('A'));

  expect(screen.queryByRole('button', { name: 'Add slot' })).toBeNull();
});

test('disables Play live when every slot is empty', async () => {
  await openEditor([null]);

  expect(screen.getByRole('button', { name: 'Play live' })).toBeDisabled();
});

test('says so when the open setup is deleted elsewhere', async () => {
  const { id } = await openEditor(['A']);

  await act(() => app.setupLibrary.deleteSetup(id));

  expect(screen.getByText('This setup is no longer here')).toBeOnTheScreen();
});

test('discards the resume point of a setup that no longer exists', async () => {
  const setup = await app.createSetup(['A']);
  await app.liveSession.open(setup);
  await app.setupLibrary.deleteSetup(setup.id);
  const restartedApp = await createLiveFixture(app.platform);

  await renderLiveScreens(restartedApp);

  expect(restartedApp.liveSession.resumeStore.getState().resumePoint).toBeNull();
});

test('disables Play live, and says why, when no sound is available', async () => {
  await openEditor(['A']);

  await act(() => app.createPreset('A', 'not-in-catalog'));

  expect(screen.getByRole('button', { name: 'Play live' })).toBeDisabled();
  expect(screen.getByRole('alert')).toHaveTextContent('No sound in this setup can be played.');
});
