import { fireEvent, render, screen } from '@testing-library/react-native';
import { formatPercent, ParameterSlider } from '..';

async function renderSlider() {
  const handlers = { onChange: jest.fn(), onCommit: jest.fn() };
  await render(
    <ParameterSlider
      label="Volume"
      value={0.5}
      minimum={0}
      maximum={1}
      step={0.01}
      formatValue={formatPercent}
      {...handlers}
    />,
  );
  return handlers;
}

function getControl() {
  return screen.getByRole('adjustable', { name: 'Volume' });
}

function fireSystemSliderEvent(eventName: string, position: number) {
  const systemSlider = screen.getByTestId('Volume slider', { includeHiddenElements: true });
  return fireEvent(systemSlider, eventName, position);
}

async function moveTouch(distanceX: number, distanceY: number) {
  const createEvent = (pageX: number, pageY: number) => ({
    nativeEvent: { changedTouches: [{ pageX, pageY }] },
  });
  await fireEvent(getControl(), 'touchStart', createEvent(100, 100));
  await fireEvent(getControl(), 'touchMove', createEvent(100 + distanceX, 100 + distanceY));
}

test('shows the dragged value without a new value prop', async () => {
  const { onChange } = await renderSlider();

  await moveTouch(30, 2);
  await fireSystemSliderEvent('valueChange', 0.8);

  expect(getControl()).toHaveAccessibilityValue({ text: '80 %' });
  expect(onChange).toHaveBeenCalledWith(0.8);
});

test('commits the position of a tap', async () => {
  const { onCommit } = await renderSlider();

  await moveTouch(0, 0);
  await fireSystemSliderEvent('slidingComplete', 0.2);

  expect(onCommit.mock.calls).toEqual([[0.2]]);
});

test('keeps its value when a scroll starts on it', async () => {
  const { onChange, onCommit } = await renderSlider();

  await moveTouch(2, 30);
  await fireSystemSliderEvent('valueChange', 0.8);
  await fireSystemSliderEvent('slidingComplete', 0.8);

  expect([onChange.mock.calls, onCommit.mock.calls]).toEqual([[], []]);
});

test('commits a screen-reader increment', async () => {
  const { onCommit } = await renderSlider();

  await fireEvent(getControl(), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(onCommit).toHaveBeenCalledWith(0.55);
});
