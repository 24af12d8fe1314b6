// Discards large nodes that are never rendered, and prints the fraction of their memory that stays.
import { setTimeout } from 'node:timers/promises';
import {
  SWEEP_INTERVAL_QUANTA,
  collectGarbage,
  createHostContext,
  renderQuanta,
} from '../../hostContext';

const NODE_COUNT = 20;
const NODE_SECONDS = 30;

async function main() {
  const context = createHostContext();
  await context.resume();
  const buffer = context.createBuffer(2, NODE_SECONDS * context.sampleRate, context.sampleRate);

  function discardNode() {
    if (process.env.NODE_TYPE === 'delay') {
      context.createDelay(NODE_SECONDS);
    } else {
      const source = context.createBufferSource();
      source.buffer = buffer;
      source.start();
      source.stop();
    }
  }

  const initialBytes = process.memoryUsage.rss();
  for (let index = 0; index < NODE_COUNT; index++) {
    discardNode();
    renderQuanta(context, SWEEP_INTERVAL_QUANTA);
    await collectGarbage();
    renderQuanta(context, SWEEP_INTERVAL_QUANTA);
    // The engine frees nodes on another thread.
    await setTimeout(10);
  }
  const allocatedBytes = NODE_COUNT * buffer.length * 2 * Float32Array.BYTES_PER_ELEMENT;
  console.log(String((process.memoryUsage.rss() - initialBytes) / allocatedBytes));
}

void main();
