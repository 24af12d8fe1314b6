// Prints the output of the last of 2,000 gains. With a full graph queue this process hangs.
import { createHostContext, renderQuanta } from '../../hostContext';
import { playConstant } from '../../testSignals';

async function main() {
  const context = createHostContext();
  await context.resume();
  const gains = Array.from({ length: 2000 }, () => context.createGain());
  const lastGain = gains[gains.length - 1];
  lastGain.gain.value = 0.5;
  lastGain.connect(context.destination);
  playConstant(context, lastGain, 0.5);
  console.log(String(renderQuanta(context, 1).left[0]));
}

void main();
