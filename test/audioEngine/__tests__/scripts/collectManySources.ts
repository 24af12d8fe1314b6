// Frees more sources in one quantum than the destructor thread's queue holds, then closes.
import { collectGarbage, createHostContext, renderQuanta } from '../../hostContext';

async function main() {
  const context = createHostContext();
  await context.resume();
  Array.from({ length: 4000 }, () => context.createConstantSource());
  renderQuanta(context, 1);
  await collectGarbage();
  renderQuanta(context, 2);
  await context.close();
  console.log(context.state);
}

void main();
