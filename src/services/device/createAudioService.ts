import {
  AudioModule,
  createAudioPlayer,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type RecordingOptions,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import type {
  AudioService,
  PlaybackStatus,
  RecorderStatus,
  VoicePlayer,
  VoiceRecorder,
} from '../AudioService';

// `HIGH_QUALITY` is the preset that is AAC on both platforms. Mono at 64 kbit/s is 2.4 MB in 5 minutes.
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};
const KEEP_AWAKE_TAG = 'voice-note';
const SILENCE_DB = -60;
const PLAYBACK_UPDATE_INTERVAL_MS = 200;

/** iOS resets every boolean that a call omits, so both are always passed. */
function setAudioMode(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
}

function convertDecibelsToLevel(decibels: number): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DB));
}

async function startRecording(): Promise<VoiceRecorder> {
  await setAudioMode(true);
  // The constructor takes the platform's options at the top level.
  const platformOptions = Platform.OS === 'ios' ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android;
  // eslint-disable-next-line import/namespace -- AudioModule is a native object, not a module namespace.
  const recorder = new AudioModule.AudioRecorder({ ...RECORDING_OPTIONS, ...platformOptions });

  async function releaseRecorder() {
    recorder.release();
    deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
    await setAudioMode(false);
  }

  try {
    // Without options here, iOS records over the previous file.
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    recorder.record();
    // The screen lock would send the app to the background, which ends the recording.
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
  } catch (error) {
    await releaseRecorder();
    throw error;
  }

  // The native duration drops to 0 when the recording ends, whether by `stop` or by the system.
  let durationMs = 0;

  function getStatus(): RecorderStatus {
    // When a call halts an iOS recorder, its status can go on counting, and `record` does nothing until `pause`.
    if (Platform.OS === 'ios' && !recorder.isRecording) recorder.pause();
    const { canRecord, isRecording, durationMillis, metering = SILENCE_DB } = recorder.getStatus();
    durationMs = Math.max(durationMs, durationMillis);
    return { isRecording, hasEnded: !canRecord, durationMs, level: convertDecibelsToLevel(metering) };
  }

  return {
    getStatus,
    pause: () => recorder.pause(),
    resume: () => recorder.record(),
    async stop() {
      try {
        const { durationMs: finalDurationMs } = getStatus();
        await recorder.stop();
        if (!recorder.uri) throw new Error('AudioRecorder.uri is empty after stop');
        return { uri: recorder.uri, durationMs: finalDurationMs };
      } finally {
        await releaseRecorder();
      }
    },
  };
}

function createPlayer(uri: string, onStatus: (status: PlaybackStatus) => void): VoicePlayer {
  const player = createAudioPlayer({ uri }, { updateInterval: PLAYBACK_UPDATE_INTERVAL_MS });
  let isAtEnd = false;
  let isReleased = false;
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    isAtEnd ||= status.didJustFinish;
    onStatus({ isPlaying: status.playing && !isAtEnd, positionMs: isAtEnd ? 0 : status.currentTime * 1000 });
  });

  return {
    async play() {
      await setAudioMode(false);
      if (isAtEnd && !isReleased) await player.seekTo(0);
      isAtEnd = false;
      if (!isReleased) player.play();
    },
    pause: () => player.pause(),
    release() {
      isReleased = true;
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
}

export function createAudioService(): AudioService {
  return {
    requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
    startRecording,
    createPlayer,
  };
}
