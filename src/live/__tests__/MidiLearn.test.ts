import {
  createLiveFixture,
  KEYBOARD,
  settleTasks,
  VIOLIN,
  type LiveFixture,
} from '../../../test/support/createLiveFixture';
import { CC_ALL_NOTES_OFF, CC_SUSTAIN } from '../../midi/constants';
import { createControlChange } from '../../midi/messages';
import type { BindingTarget } from '../controllerBindings';

const FOOTSWITCH = 80;

let app: LiveFixture;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await createLiveFixture();
  await app.connectDevice();
  await app.liveSession.open(await app.createSetup(['A', 'B', 'C', 'D']));
});

function sendValues(controller: number, ...values: number[]) {
  values.forEach(value => app.platform.bluetooth.keyboard.sendControlChange(controller, value));
}

async function learnController(target: BindingTarget, controller: number, values = [127, 0]) {
  app.midiLearn.startLearning(target);
  sendValues(controller, ...values);
  await settleTasks();
}

function getBindings(fixture = app) {
  return fixture.midiLearn.store.getState().bindings;
}

test('does not switch slot on the press that is learned', async () => {
  await learnController('nextSlot', FOOTSWITCH);

  expect(app.midiRouter.activeIndex).toBe(0);
});

test('steps once for each press of a footswitch', async () => {
  await learnController('nextSlot', FOOTSWITCH);

  sendValues(FOOTSWITCH, 127, 0, 127, 0);

  expect(app.midiRouter.activeIndex).toBe(2);
});

test('steps once for one sweep of a continuous pedal', async () => {
  await learnController('previousSlot', FOOTSWITCH);

  sendValues(FOOTSWITCH, 30, 70, 100, 127, 127, 90, 10);

  expect(app.midiRouter.activeIndex).toBe(3);
});

test('steps for each press of a button that sends no release', async () => {
  await learnController('nextSlot', FOOTSWITCH, [127]);

  sendValues(FOOTSWITCH, 127, 127);

  expect(app.midiRouter.activeIndex).toBe(2);
});

test.each([
  ['cutoffHz', 0, 20],
  ['cutoffHz', 64, 650],
  ['cutoffHz', 127, 20000],
  ['reverbWet', 127, 1],
  ['volume', 0, 0],
] as const)('sets %s from the controller value %d to %d', async (target, value, expectedValue) => {
  await learnController(target, 21);

  sendValues(21, value);

  expect(app.midiRouter.quickControls[target]).toBe(expectedValue);
});

test('keeps a bound controller from the synth', async () => {
  await learnController('volume', 1);

  sendValues(1, 90);

  expect(app.midiRouter.synthMessages).toEqual([]);
});

test('passes a bound controller to the synth outside Live Mode', async () => {
  await learnController('volume', 1);
  app.liveSession.close();

  sendValues(1, 90);

  expect(app.midiRouter.synthMessages).toEqual([createControlChange(1, 90)]);
});

test('passes the release of a bound sustain pedal to the synth', async () => {
  await learnController('nextSlot', CC_SUSTAIN, [127]);

  sendValues(CC_SUSTAIN, 0);

  expect(app.midiRouter.synthMessages).toEqual([createControlChange(CC_SUSTAIN, 0)]);
});

test('never learns a channel mode message', async () => {
  await learnController('nextSlot', CC_ALL_NOTES_OFF);

  expect(getBindings()).toEqual([]);
});

test('moves a controller to the target that learned it last', async () => {
  await learnController('nextSlot', FOOTSWITCH);

  await learnController('previousSlot', FOOTSWITCH);

  expect(getBindings().map(binding => binding.target)).toEqual(['previousSlot']);
});

test('does not apply the bindings of one device to another', async () => {
  await learnController('nextSlot', FOOTSWITCH);
  await app.connectDevice(VIOLIN);

  app.platform.bluetooth.violin.sendControlChange(FOOTSWITCH, 127);

  expect(app.midiRouter.synthMessages).toEqual([createControlChange(FOOTSWITCH, 127)]);
});

test('keeps the bindings across a restart and a new connection', async () => {
  await learnController('nextSlot', FOOTSWITCH);
  await app.connectDevice();

  expect(getBindings(await createLiveFixture(app.platform))).toEqual([
    { deviceId: KEYBOARD.id, target: 'nextSlot', controller: FOOTSWITCH },
  ]);
});

test('removes the bindings of a forgotten device', async () => {
  await learnController('nextSlot', FOOTSWITCH);

  app.connection.forgetDevice(KEYBOARD.id);
  await settleTasks();

  expect(getBindings()).toEqual([]);
  expect(getBindings(await createLiveFixture(app.platform))).toEqual([]);
});

test('reports a binding that could not be stored', async () => {
  await app.database.execute('DROP TABLE controller_bindings');

  await learnController('nextSlot', FOOTSWITCH);

  expect(app.midiLearn.store.getState()).toEqual({
    bindings: [],
    learningTarget: null,
    hasSaveFailed: true,
  });
});
