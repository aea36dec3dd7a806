import { Pressable, View } from 'react-native';

import { useVoicePlayback } from '../../hooks/useVoicePlayback';
import { MAX_VOICE_DURATION_MS } from '../../hooks/useVoiceRecorder';
import { formatAudioTime } from '../../lib/attachmentText';
import type { VoiceRecording } from '../../services/AudioService';
import { AppIcon, AppText, IconButton, type IconName } from '..';
import { LEVEL_BAR_COUNT, LevelMeter } from './LevelMeter';

function TimeDisplay({ timeMs, caption }: { timeMs: number; caption: string }) {
  return (
    <View accessible className="items-center">
      <AppText variant="display" style={{ fontVariant: ['tabular-nums'] }}>
        {formatAudioTime(timeMs)}
      </AppText>
      <AppText variant="secondary" color="textMuted">
        {caption}
      </AppText>
    </View>
  );
}

function TransportButton({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="h-[72px] w-[72px] items-center justify-center self-center rounded-pill bg-primary active:opacity-70"
    >
      <AppIcon name={icon} size={32} color="onPrimary" />
    </Pressable>
  );
}

interface RecordingPanelProps {
  durationMs: number;
  isPaused: boolean;
  levels: number[];
  onDiscard: () => void;
  onStop: () => void;
  onTogglePause: () => void;
}

export function RecordingPanel({ durationMs, isPaused, levels, ...handlers }: RecordingPanelProps) {
  const limit = formatAudioTime(MAX_VOICE_DURATION_MS);
  return (
    <>
      <TimeDisplay timeMs={durationMs} caption={isPaused ? 'Paused' : `of ${limit}`} />
      <LevelMeter levels={levels.slice(-LEVEL_BAR_COUNT)} />
      <View className="flex-row items-center justify-center gap-8">
        <IconButton
          icon="trash-outline"
          label="Discard recording"
          variant="muted"
          onPress={handlers.onDiscard}
        />
        <TransportButton icon="stop" label="Stop recording" onPress={handlers.onStop} />
        <IconButton
          icon={isPaused ? 'mic' : 'pause'}
          label={isPaused ? 'Resume recording' : 'Pause recording'}
          variant="tinted"
          onPress={handlers.onTogglePause}
        />
      </View>
    </>
  );
}

export function PlaybackPanel({ recording, levels }: { recording: VoiceRecording; levels: number[] }) {
  const { isPlaying, positionMs, togglePlayback } = useVoicePlayback(recording.uri);
  const hasStarted = isPlaying || positionMs > 0;
  const sampledLevels = Array.from(
    { length: LEVEL_BAR_COUNT },
    (_, index) => levels[Math.floor((index * levels.length) / LEVEL_BAR_COUNT)] ?? 0,
  );

  return (
    <>
      <TimeDisplay
        timeMs={hasStarted ? positionMs : recording.durationMs}
        caption={hasStarted ? `of ${formatAudioTime(recording.durationMs)}` : 'Recorded'}
      />
      <LevelMeter
        levels={sampledLevels}
        highlightedCount={LEVEL_BAR_COUNT * (hasStarted ? positionMs / recording.durationMs : 1)}
      />
      <TransportButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause playback' : 'Play recording'}
        onPress={togglePlayback}
      />
    </>
  );
}
