// Prints the output of a gain of 0.5 on an input of 0.5, after its modulators have been collected.
import { setTimeout } from 'node:timers/promises';
import {
  SWEEP_INTERVAL_QUANTA,
  collectGarbage,
  createHostContext,
  renderQuanta,
} from '../../hostContext';
import { playConstant } from '../../testSignals';

async function main() {
  const context = createHostContext();
  await context.resume();
  const carrier = context.createGain();
  carrier.gain.value = 0.5;
  carrier.connect(context.destination);
  playConstant(context, carrier, 0.5);
  for (let round = 0; round < 10; round++) {
    Array.from({ length: 20 }, () => context.createGain().connect(carrier.gain));
    renderQuanta(context, SWEEP_INTERVAL_QUANTA);
    await collectGarbage();
    renderQuanta(context, SWEEP_INTERVAL_QUANTA);
    // The engine frees nodes on another thread.
    await setTimeout(10);
  }
  console.log(String(renderQuanta(context, 1).left[0]));
}

void main();
