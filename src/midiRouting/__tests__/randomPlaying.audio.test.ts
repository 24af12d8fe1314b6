import * as fc from 'fast-check';
import {
  buildSlot,
  buildSound,
  createHarnessFactory,
  isSilent,
} from '../../../test/support/synthHarness';
import {
  CC_ALL_NOTES_OFF,
  CC_ALL_SOUND_OFF,
  CC_MODULATION,
  CC_RESET_ALL_CONTROLLERS,
  CC_SOSTENUTO,
  CC_SUSTAIN,
  MAX_BEND,
  RPN_MPE_CONFIGURATION,
} from '../../midi/constants';
import {
  createControlChange,
  createNoteOff,
  createNoteOn,
  createPitchBend,
  createProgramChange,
  createRpnMessages,
} from '../../midi/messages';
import { GENERIC_PROFILE } from '../DeviceInput';

const createHarness = createHarnessFactory();

const SAWTOOTH = { type: 'wave', shape: 'sawtooth' };
const SOUNDS = [
  {},
  { sources: [SAWTOOTH], voiceMode: 'mono', glideSeconds: 0.1 },
  { groove: { arpeggiatorMode: 'random', rate: '1/32' } },
  { sources: [{ type: 'fm' }, { type: 'noise' }], modulation: { lfo: { pitchCents: 20 } } },
  { sources: [SAWTOOTH], modulation: { filterEnvelope: { sustainLevel: 0.5 } } },
];

const channelIndex = fc.constantFrom(0, 1, 2, 15);
const key = fc.integer({ min: 58, max: 64 });
const dataValue = fc.constantFrom(0, 1, 64, 127);
const soundIndex = fc.nat(SOUNDS.length - 1);
const controller = fc.constantFrom(
  CC_SUSTAIN,
  CC_SOSTENUTO,
  CC_MODULATION,
  CC_ALL_SOUND_OFF,
  CC_RESET_ALL_CONTROLLERS,
  CC_ALL_NOTES_OFF,
);

/** Each action is a method name of the harness or its router, followed by the arguments. */
const action = fc.oneof(
  {
    weight: 12,
    arbitrary: fc
      .tuple(key, dataValue, channelIndex)
      .map(values => ['send', createNoteOn(...values)]),
  },
  {
    weight: 6,
    arbitrary: fc
      .tuple(controller, dataValue, channelIndex)
      .map(values => ['send', createControlChange(...values)]),
  },
  { weight: 6, arbitrary: fc.nat(30).map(quantumCount => ['renderQuanta', quantumCount + 1]) },
  fc.tuple(fc.nat(MAX_BEND), channelIndex).map(values => ['send', createPitchBend(...values)]),
  fc
    .tuple(fc.nat(15), channelIndex)
    .map(values => ['send', ...createRpnMessages(RPN_MPE_CONFIGURATION, ...values)]),
  soundIndex.map(index => ['send', createProgramChange(index)]),
  soundIndex.map(index => ['selectSound', buildSound(SOUNDS[index])]),
  soundIndex.map(index => ['updateSettings', buildSound(SOUNDS[index]).engineParams]),
  soundIndex.map(index => ['loadSlots', SOUNDS.map(options => buildSlot(options)), index]),
  fc
    .record({ midiChannel: fc.constantFrom(null, 1, 2), isMpeEnabled: fc.boolean() })
    .map(changes => ['setInputProfile', { ...GENERIC_PROFILE, ...changes }]),
  fc.constantFrom(['resetInput'], ['silenceAll'], ['unloadSlots']),
);

function releaseEveryKeyAndPedal(harness) {
  for (const index of [0, 1, 2, 15]) {
    for (let note = 58; note <= 64; note++) {
      harness.send(createNoteOff(note, index));
    }
    harness.send(
      createControlChange(CC_SUSTAIN, 0, index),
      createControlChange(CC_SOSTENUTO, 0, index),
    );
  }
}

test.each([
  ['letting go of every key and pedal', releaseEveryKeyAndPedal],
  ['a lost link', harness => harness.router.resetInput()],
])('random playing is finite, and ends in silence after %s', async (_, finishPlaying) => {
  const property = fc.asyncProperty(
    soundIndex,
    fc.array(action, { maxLength: 120, size: 'max' }),
    async (index, actions) => {
      const harness = await createHarness(SOUNDS[index]);

      for (const [name, ...parameters] of actions) {
        const audio = (harness[name] ?? harness.router[name])(...parameters);
        expect(audio?.left.every(Number.isFinite) ?? true).toBe(true);
      }
      finishPlaying(harness);

      harness.render(0.4);
      expect(isSilent(harness.render(0.2))).toBe(true);
    },
  );

  await fc.assert(property, { seed: 20270110, numRuns: 60 });
});
