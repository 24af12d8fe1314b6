import { fireEvent, screen } from '@testing-library/react-native';
import {
  pressControl,
  renderSoundScreens,
  runAndSettle,
  typeText,
} from '../../../../test/support/renderSoundScreens';

async function renderEditor() {
  const app = await renderSoundScreens();
  const preset = await app.createPreset('Drone');
  await runAndSettle(() => app.soundSelection.selectSound(preset));
  await pressControl('Edit');
  return { ...app, preset, getPlayingParams: () => app.midiRouter.sound!.engineParams };
}

function dragSlider(label: string, position: number) {
  const slider = screen.getByTestId(`${label} slider`, { includeHiddenElements: true });
  return fireEvent(slider, 'valueChange', position);
}

async function addEffects(...names: string[]) {
  await pressControl('Effects', 'tab');
  for (const name of names) {
    await pressControl(`Add ${name}`);
  }
}

describe('editing', () => {
  test('changes the sound during a drag', async () => {
    const { getPlayingParams } = await renderEditor();

    await dragSlider('Cutoff', 0);

    expect(getPlayingParams().filter.cutoffHz).toBe(20);
  });

  test.each([0.46, 0.47])('rounds the cutoff at slider position %d to 500 Hz', async position => {
    const { getPlayingParams } = await renderEditor();

    await dragSlider('Cutoff', position);

    expect(getPlayingParams().filter.cutoffHz).toBe(500);
  });

  test('updates the text equivalent of the filter curve', async () => {
    await renderEditor();

    await pressControl('High', 'radio');

    expect(screen.getByLabelText('High-pass filter at 20 kHz')).toBeVisible();
  });

  test('offers no fifth effect', async () => {
    await renderEditor();

    await addEffects('Reverb', 'Delay', 'Chorus', 'Distortion');

    expect(screen.queryByRole('button', { name: 'Add Compressor' })).toBeNull();
  });

  test('reorders effects', async () => {
    const { getPlayingParams } = await renderEditor();
    await addEffects('Reverb', 'Delay');

    await pressControl('Move Delay earlier');

    expect(getPlayingParams().effects).toMatchObject([{ type: 'delay' }, { type: 'reverb' }]);
  });

  test('removes an effect', async () => {
    const { getPlayingParams } = await renderEditor();
    await addEffects('Reverb', 'Delay');

    await pressControl('Remove Reverb');

    expect(getPlayingParams().effects).toMatchObject([{ type: 'delay' }]);
  });

  test('sets the groove', async () => {
    const { getPlayingParams } = await renderEditor();
    await pressControl('Groove', 'tab');

    await pressControl('Up', 'radio');
    await pressControl('Increase Rate');
    await dragSlider('Swing', 1);

    expect(getPlayingParams().groove).toEqual({ arpeggiatorMode: 'up', rate: '1/8T', swing: 0.6 });
  });

  test('shows the keys on request while an instrument is connected', async () => {
    const { connection } = await renderEditor();
    await runAndSettle(() => connection.store.setState({ status: 'connected' }));

    await pressControl('Show keys');

    expect(screen.getByRole('button', { name: 'Octave up' })).toBeVisible();
  });
});

describe('saving', () => {
  test('writes over the preset and leaves without a question', async () => {
    const { listPresets, navigation, preset } = await renderEditor();
    await pressControl('Mono', 'radio');

    await pressControl('Save');

    expect(listPresets()).toMatchObject([{ id: preset.id, voiceMode: 'mono' }]);
    expect(navigation.getCurrentRoute()?.name).toBe('Sounds');
  });

  test('accepts 40 code points that are 80 UTF-16 units', async () => {
    await renderEditor();

    await typeText('Name', '🎹'.repeat(40));

    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  test('is disabled for a blank name', async () => {
    await renderEditor();

    await typeText('Name', '   ');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('says that both versions were kept when sync changed the preset', async () => {
    const { presetCollection, preset } = await renderEditor();
    await dragSlider('Cutoff', 0);
    await runAndSettle(() => presetCollection.save({ ...preset, voiceMode: 'mono' }));

    await pressControl('Save');

    expect(screen.getByText('Saved as “Drone copy”')).toBeVisible();
  });

  test('says that the sound is saved when its setup no longer exists', async () => {
    const { navigation } = await renderSoundScreens();
    const slotTarget = { setupId: 'deleted-setup', slotIndex: 0, replacedPresetId: null };
    await runAndSettle(() =>
      navigation.navigate('SoundEditor', { soundId: 'test-pad', slotTarget }),
    );

    await pressControl('Save');

    expect(screen.getByText('The slot could not be filled')).toBeVisible();
    expect(screen.getByText('“Test Pad” is saved in My Library.')).toBeVisible();
  });

  test('keeps the edits when the write fails', async () => {
    const { database, getPlayingParams } = await renderEditor();
    await dragSlider('Cutoff', 0);
    await database.execute('PRAGMA query_only = ON');

    await pressControl('Save');

    expect(screen.getByText(/could not be saved/)).toBeVisible();
    expect(getPlayingParams().filter.cutoffHz).toBe(20);
  });
});

describe('a sound that cannot be decoded', () => {
  async function renderFailedEditor() {
    const app = await renderSoundScreens();
    await runAndSettle(() => app.packDownloads.downloadPack('pianos'));
    jest
      .spyOn(app.phone.context, 'decodeAudioData')
      .mockRejectedValueOnce(new Error('Decoding failed'));
    await runAndSettle(() => app.navigation.navigate('SoundEditor', { soundId: 'test-piano' }));
    await screen.findByText('This sound could not be loaded');
    return app;
  }

  test('loses its banner after a retry', async () => {
    await renderFailedEditor();

    await pressControl('Try again');

    expect(screen.queryByText('This sound could not be loaded')).toBeNull();
  });

  test('plays the edits made before the retry', async () => {
    const { midiRouter } = await renderFailedEditor();
    await dragSlider('Cutoff', 0);

    await pressControl('Try again');

    expect(midiRouter.sound).toMatchObject({
      engineParams: { filter: { cutoffHz: 20 } },
      sampleZones: [{ buffer: { text: 'audio' } }],
    });
  });
});

describe('leaving', () => {
  test('asks nothing without edits', async () => {
    const { navigation } = await renderEditor();

    await pressControl('Back');

    expect(navigation.getCurrentRoute()?.name).toBe('Sounds');
  });

  test('stays when the user keeps editing', async () => {
    const { navigation } = await renderEditor();
    await dragSlider('Cutoff', 0);
    await pressControl('Back');

    await pressControl('Keep editing');

    expect(navigation.getCurrentRoute()?.name).toBe('SoundEditor');
  });

  test('plays the saved sound again after the edits are discarded', async () => {
    const { getPlayingParams } = await renderEditor();
    await dragSlider('Cutoff', 0);
    await pressControl('Back');

    await pressControl('Discard');

    expect(getPlayingParams().filter.cutoffHz).toBe(20000);
  });
});
