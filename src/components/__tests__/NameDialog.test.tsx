import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaWrapper } from '../../../test/support/SafeAreaWrapper';
import { NameDialog } from '..';

async function enterName(name: string, onConfirm = jest.fn()) {
  await render(<NameDialog title="New setup" onConfirm={onConfirm} onCancel={jest.fn()} />, {
    wrapper: SafeAreaWrapper,
  });
  await fireEvent.changeText(screen.getByLabelText('Name'), name);
  return onConfirm;
}

test('confirms the name without stray spaces', async () => {
  const onConfirm = await enterName('  First   set ');

  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onConfirm).toHaveBeenCalledWith('First set');
});

test('disables saving a 41-character name, and says why', async () => {
  await enterName('x'.repeat(41));

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByRole('alert')).toHaveTextContent(/too long/);
});

test('keeps the text when saving fails', async () => {
  await enterName('First set', jest.fn().mockRejectedValue(new Error('disk full')));

  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('First set');
});
