import { setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { createAudioService } from './createAudioService';

const mockRecorder = {
  uri: 'file:///cache/recording.m4a',
  prepareToRecordAsync: jest.fn(),
  isRecording: true,
  record: jest.fn(),
  pause: jest.fn(),
  stop: jest.fn(),
  release: jest.fn(),
  getStatus: jest.fn(),
};
const mockPlayer = {
  addListener: jest.fn(),
  play: jest.fn(),
  pause: jest.fn(),
  seekTo: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
};

jest.mock('expo-audio', () => ({
  RecordingPresets: jest.requireActual('expo-audio/build/RecordingConstants').RecordingPresets,
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: jest.fn(),
}));

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const audio = createAudioService();

beforeEach(() => {
  jest.clearAllMocks();
  mockRecorder.isRecording = true;
  mockPlayer.addListener.mockReturnValue({ remove: jest.fn() });
  mockRecorder.getStatus.mockReturnValue({ isRecording: true, durationMillis: 10_000 });
  mockRecorder.stop.mockImplementation(async () => {
    mockRecorder.getStatus.mockReturnValue({ isRecording: false, durationMillis: 0 });
  });
});

describe('recording', () => {
  it('prepares each recording as metered AAC on both platforms', async () => {
    await audio.startRecording();
    expect(mockRecorder.prepareToRecordAsync.mock.lastCall[0]).toMatchObject({
      extension: '.m4a',
      isMeteringEnabled: true,
      android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
      ios: { outputFormat: 'aac ' },
    });
  });

  it('allows recording in silent mode only until it stops', async () => {
    await (await audio.startRecording()).stop();
    expect(jest.mocked(setAudioModeAsync).mock.calls).toEqual([
      [{ allowsRecording: true, playsInSilentMode: true }],
      [{ allowsRecording: false, playsInSilentMode: true }],
    ]);
  });

  it('keeps the screen on until it stops', async () => {
    const recorder = await audio.startRecording();
    expect(activateKeepAwakeAsync).toHaveBeenCalledWith('voice-note');
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
    await recorder.stop();
    expect(deactivateKeepAwake).toHaveBeenCalledWith('voice-note');
  });

  it('reads the duration before stop resets it', async () => {
    const recorder = await audio.startRecording();
    await expect(recorder.stop()).resolves.toEqual({ uri: mockRecorder.uri, durationMs: 10_000 });
  });

  it('keeps the duration when the system ends the recording', async () => {
    const recorder = await audio.startRecording();
    recorder.getStatus();
    mockRecorder.getStatus.mockReturnValue({ canRecord: false, isRecording: false, durationMillis: 0 });
    expect(recorder.getStatus()).toMatchObject({ hasEnded: true, durationMs: 10_000 });
  });

  it('pauses a halted recorder on iOS, whose status would go on counting', async () => {
    const recorder = await audio.startRecording();
    mockRecorder.isRecording = false;
    recorder.getStatus();
    expect(mockRecorder.pause).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });

  it.each([
    [undefined, 0],
    [-160, 0],
    [-30, 0.5],
    [2, 1],
  ])('maps a metering of %s dB to level %s', async (metering, expectedLevel) => {
    const recorder = await audio.startRecording();
    mockRecorder.getStatus.mockReturnValue({ isRecording: true, durationMillis: 0, metering });
    expect(recorder.getStatus().level).toBe(expectedLevel);
  });

  it('releases the recorder when it cannot start', async () => {
    mockRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('Microphone busy'));
    await expect(audio.startRecording()).rejects.toThrow('Microphone busy');
    expect(mockRecorder.release).toHaveBeenCalledTimes(1);
  });
});

describe('playback', () => {
  const emitStatus = (status: object) => mockPlayer.addListener.mock.lastCall[1](status);

  it('reports the position in milliseconds', () => {
    const onStatus = jest.fn();
    audio.createPlayer('file:///note.m4a', onStatus);
    emitStatus({ playing: true, currentTime: 1.5, didJustFinish: false });
    expect(onStatus).toHaveBeenCalledWith({ isPlaying: true, positionMs: 1500 });
  });

  it('starts over after the end', async () => {
    const player = audio.createPlayer('file:///note.m4a', jest.fn());
    emitStatus({ playing: false, currentTime: 10, didJustFinish: true });
    await player.play();
    expect(mockPlayer.seekTo).toHaveBeenCalledWith(0);
  });

  it('does not play once released', async () => {
    const player = audio.createPlayer('file:///note.m4a', jest.fn());
    const playing = player.play();
    player.release();
    await playing;
    expect(mockPlayer.play).not.toHaveBeenCalled();
  });
});
