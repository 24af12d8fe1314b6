import { createNativeMicrophone } from '../microphone';

const mockRecorder = {
  onError: jest.fn(),
  onAudioReady: jest.fn(),
  clearOnError: jest.fn(),
  clearOnAudioReady: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
};
jest.mock('react-native-audio-api', () => ({ AudioRecorder: jest.fn(() => mockRecorder) }));

const listener = { onSamples: jest.fn(), onError: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  mockRecorder.onAudioReady.mockReturnValue({ status: 'success' });
  mockRecorder.start.mockResolvedValue({ status: 'success' });
});

test('passes each buffer on with its own sample rate', async () => {
  await createNativeMicrophone().start(listener);
  const [, onAudioReady] = mockRecorder.onAudioReady.mock.calls[0];
  const samples = new Float32Array(960);

  onAudioReady({ buffer: { sampleRate: 44100, getChannelData: () => samples } });

  expect(listener.onSamples).toHaveBeenCalledWith(samples, 44100);
});

test('rejects when the recorder returns an error result', async () => {
  mockRecorder.start.mockResolvedValue({ status: 'error', message: 'Failed to open audio stream' });

  await expect(createNativeMicrophone().start(listener)).rejects.toThrow(
    'Failed to open audio stream',
  );
});

test('stops the recorder and removes its callbacks', async () => {
  const microphone = createNativeMicrophone();
  await microphone.start(listener);

  await microphone.stop();

  expect(mockRecorder.stop).toHaveBeenCalled();
  expect(mockRecorder.clearOnAudioReady).toHaveBeenCalled();
  expect(mockRecorder.clearOnError).toHaveBeenCalled();
});
