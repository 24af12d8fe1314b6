import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaWrapper } from '../../../test/support/SafeAreaWrapper';
import { AppText, ErrorBoundary } from '..';

test('renders the screen again from the recovery view', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isFailing = true;
  function UnreliableScreen() {
    if (isFailing) {
      throw new Error('render failed');
    }
    return <AppText>Content</AppText>;
  }
  await render(
    <ErrorBoundary>
      <UnreliableScreen />
    </ErrorBoundary>,
    { wrapper: SafeAreaWrapper },
  );

  isFailing = false;
  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
