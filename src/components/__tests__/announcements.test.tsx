import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { AppText, Banner } from '..';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

test('announces each new text of an alert once', async () => {
  const { rerender } = await render(<AppText role="alert">Enter a name.</AppText>);
  await rerender(<AppText role="alert">Enter a name.</AppText>);
  await rerender(<AppText role="alert">That name is too long.</AppText>);

  expect(announce.mock.calls).toEqual([['Enter a name.'], ['That name is too long.']]);
});

test('does not announce ordinary text', async () => {
  await render(<AppText>Setups</AppText>);

  expect(announce).not.toHaveBeenCalled();
});

test("announces a banner's title", async () => {
  await render(<Banner title="Connection lost" message="Move closer." />);

  expect(announce.mock.calls).toEqual([['Connection lost']]);
});
