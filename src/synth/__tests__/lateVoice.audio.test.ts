import { getPeak } from '../../../test/audioEngine/analysis';
import { createSynthHarness } from '../../../test/support/synthHarness';

const DECAYING_SINE = {
  sources: [{ type: 'wave', shape: 'sine' }],
  envelope: { attackSeconds: 0.002, decaySeconds: 20, sustainLevel: 0 },
};

/** Renders `quantumCount` quanta before each connection, as an audio thread can during a note-on. */
async function measureNotePeak(quantumCount) {
  const harness = await createSynthHarness(DECAYING_SINE);
  harness.render(1);
  const gainPrototype = Object.getPrototypeOf(harness.engine.context.createGain());
  const { connect } = gainPrototype;
  const spy = jest.spyOn(gainPrototype, 'connect').mockImplementation(function (destination) {
    harness.renderQuanta(quantumCount);
    return connect.call(this, destination);
  });
  harness.router.pressKey(69, 100);
  const connectionCount = spy.mock.calls.length;
  spy.mockRestore();
  const peak = getPeak(harness.render(0.2).left);
  await harness.dispose();
  return { peak, connectionCount };
}

test('a voice that is connected after its attack has ended keeps its level', async () => {
  const onTime = await measureNotePeak(0);
  const late = await measureNotePeak(4);

  expect(late.connectionCount).toBeGreaterThan(0);
  expect(late.peak / onTime.peak).toBeCloseTo(1, 1);
});
