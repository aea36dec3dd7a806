export interface RecorderStatus {
  /** False while paused, whether by the user or by an interruption such as a phone call. */
  isRecording: boolean;
  /** True once the system has ended the recording, as on a full disk. It cannot be resumed. */
  hasEnded: boolean;
  /** Excludes paused time. */
  durationMs: number;
  /** Input level from 0 to 1. */
  level: number;
}

export interface VoiceRecording {
  /** An AAC file in an MPEG-4 container, in the cache. */
  uri: string;
  durationMs: number;
}

export interface VoiceRecorder {
  getStatus(): RecorderStatus;
  pause(): void;
  resume(): void;
  /** Finishes the file and releases the microphone. The recorder is unusable afterwards. */
  stop(): Promise<VoiceRecording>;
}

export interface PlaybackStatus {
  isPlaying: boolean;
  positionMs: number;
}

export interface VoicePlayer {
  /** Continues after a pause, or starts over after the end. */
  play(): Promise<void>;
  pause(): void;
  release(): void;
}

export interface AudioService {
  /** Prompts on first use, and resolves with whether the microphone permission is granted. */
  requestPermission(): Promise<boolean>;
  startRecording(): Promise<VoiceRecorder>;
  createPlayer(uri: string, onStatus: (status: PlaybackStatus) => void): VoicePlayer;
}
