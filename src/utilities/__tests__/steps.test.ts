import { IncrementalValue, runStepsInSlices } from '../steps';

function* countTo(count: number) {
  const numbers = [];
  while (numbers.length < count) {
    numbers.push(numbers.length + 1);
    yield;
  }
  return numbers;
}

afterEach(() => jest.useRealTimers());

test('runStepsInSlices lets another task run between slow steps', async () => {
  jest.useFakeTimers();
  const events = [];
  function* runSlowSteps() {
    for (const name of ['first step', 'second step']) {
      events.push(name);
      yield jest.setSystemTime(Date.now() + 10);
    }
  }
  setTimeout(() => events.push('other task'), 0);

  void runStepsInSlices(runSlowSteps());
  await jest.runAllTimersAsync();

  expect(events).toEqual(['first step', 'other task', 'second step']);
});

describe('IncrementalValue', () => {
  test('finishes on demand from the step that it has reached', () => {
    const numbers = new IncrementalValue(countTo(3));
    numbers.runStep();

    expect(numbers.getValue()).toEqual([1, 2, 3]);
  });

  test('keeps its value through further steps', () => {
    const numbers = new IncrementalValue(countTo(1));

    [1, 2, 3].forEach(() => numbers.runStep());

    expect(numbers.value).toEqual([1]);
  });
});
