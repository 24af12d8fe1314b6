// Frees more sources in one quantum than the destructor thread's queue holds, then closes.
import {
  SWEEP_INTERVAL_QUANTA,
  collectGarbage,
  createHostContext,
  renderQuanta,
} from '../../hostContext';

async function main() {
  const context = createHostContext();
  await context.resume();
  Array.from({ length: 4000 }, () => context.createConstantSource());
  renderQuanta(context, SWEEP_INTERVAL_QUANTA);
  await collectGarbage();
  renderQuanta(context, SWEEP_INTERVAL_QUANTA);
  await context.close();
  console.log(context.state);
}

void main();
