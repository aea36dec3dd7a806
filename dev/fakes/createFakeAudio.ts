import type { AudioService, PlaybackStatus, VoicePlayer } from '../../src/services/AudioService';
import { SAMPLE_VOICE_URI } from './sampleFiles';

export interface FakeAudio extends AudioService {
  faults: { isPermissionDenied: boolean };
  isMicrophoneInUse(): boolean;
  /** Sets the length of the current recording, so that a test need not wait for it. */
  setRecordingDuration(durationMs: number): void;
  /** Pauses the current recording, as a phone call does. */
  interruptRecording(): void;
  /** Ends the current recording for good, as an encoder error does. */
  endRecording(): void;
}

const PLAYBACK_TICK_MS = 200;
const DEFAULT_PLAYBACK_DURATION_MS = 10_000;

function createSilentPlayer(durationMs: number, onStatus: (status: PlaybackStatus) => void): VoicePlayer {
  let positionMs = 0;
  let timer: ReturnType<typeof setInterval> | undefined;

  function pause() {
    clearInterval(timer);
    onStatus({ isPlaying: false, positionMs });
  }

  function advancePlayback() {
    positionMs += PLAYBACK_TICK_MS;
    if (positionMs < durationMs) return onStatus({ isPlaying: true, positionMs });
    positionMs = 0;
    pause();
  }

  return {
    async play() {
      clearInterval(timer);
      timer = setInterval(advancePlayback, PLAYBACK_TICK_MS);
      onStatus({ isPlaying: true, positionMs });
    },
    pause,
    release: () => clearInterval(timer),
  };
}

export function createFakeAudio(): FakeAudio {
  const faults = { isPermissionDenied: false };
  let isInUse = false;
  let hasEnded = false;
  let recordedMs = 0;
  let resumedAt: number | null = null;

  const getDurationMs = () => recordedMs + (resumedAt === null ? 0 : Date.now() - resumedAt);

  function pause() {
    recordedMs = getDurationMs();
    resumedAt = null;
  }

  function resume() {
    resumedAt ??= Date.now();
  }

  return {
    faults,
    requestPermission: async () => !faults.isPermissionDenied,
    isMicrophoneInUse: () => isInUse,
    setRecordingDuration(durationMs) {
      recordedMs = durationMs;
      resumedAt &&= Date.now();
    },
    interruptRecording: pause,
    endRecording() {
      pause();
      hasEnded = true;
    },
    async startRecording() {
      isInUse = true;
      hasEnded = false;
      recordedMs = 0;
      resumedAt = Date.now();
      return {
        getStatus() {
          if (!isInUse) throw new Error('The recorder was released');
          const durationMs = getDurationMs();
          const level = 0.15 + 0.8 * Math.abs(Math.sin(durationMs / 170) * Math.cos(durationMs / 610));
          return { isRecording: resumedAt !== null, hasEnded, durationMs, level };
        },
        pause,
        resume,
        async stop() {
          pause();
          isInUse = false;
          return { uri: SAMPLE_VOICE_URI, durationMs: recordedMs };
        },
      };
    },
    createPlayer: (_uri, onStatus) =>
      createSilentPlayer(recordedMs || DEFAULT_PLAYBACK_DURATION_MS, onStatus),
  };
}
