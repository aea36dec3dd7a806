import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useServices } from '../../../context/ServicesContext';
import { useShowToast } from '../../hooks/useShowToast';
import { useVoiceRecorder } from '../../hooks/useVoiceRecorder';
import type { VoiceRecording } from '../../services/AudioService';
import { useAppTheme } from '../../theme';
import { AppButton, ConfirmSheet, ModalSheet, NoticeBanner, PermissionState, StateMessage } from '..';
import { PlaybackPanel, RecordingPanel } from './VoiceRecorderPanels';

interface VoiceRecorderSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** Stores the recording. Resolving with a message means failure: it is shown and the recording stays. */
  onKeep: (recording: VoiceRecording) => Promise<string | undefined>;
}

/** Records from the moment it opens, then offers to play back and to keep or discard. */
export function VoiceRecorderSheet({ isVisible, onClose, onKeep }: VoiceRecorderSheetProps) {
  const { lifecycle, systemSettings } = useServices();
  const { colors } = useAppTheme();
  const showToast = useShowToast();
  const { state, startRecording, stopRecording, togglePause, resetRecorder } = useVoiceRecorder();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [saveFailure, setSaveFailure] = useState<string>();
  const hasAudio = state.phase === 'recording' || state.phase === 'recorded';

  function closeSheet() {
    setIsConfirmingDiscard(false);
    setSaveFailure(undefined);
    onClose();
  }

  function requestClose() {
    if (!hasAudio) return closeSheet();
    if (state.phase === 'recording' && !state.isPaused) togglePause();
    setIsConfirmingDiscard(true);
  }

  async function keepRecording(recording: VoiceRecording): Promise<boolean> {
    setIsSaving(true);
    const message = await onKeep(recording);
    setIsSaving(false);
    setSaveFailure(message);
    if (!message) closeSheet();
    return !message;
  }

  // The system may end the app in the background, and resumes even a paused recorder on return.
  const keepInterruptedRecording = useEffectEvent(async () => {
    const recording = state.phase === 'recorded' ? state.recording : await stopRecording();
    if (recording && (await keepRecording(recording))) showToast('Your voice note was kept');
  });

  useEffect(() => {
    if (!isVisible || !hasAudio || isSaving) return;
    return lifecycle.onChange((next) => next === 'background' && void keepInterruptedRecording());
  }, [lifecycle, isVisible, hasAudio, isSaving]);

  const syncRecorderWithVisibility = useEffectEvent(() =>
    isVisible ? void startRecording() : resetRecorder(),
  );
  useEffect(() => syncRecorderWithVisibility(), [isVisible]);

  return (
    <>
      <ModalSheet
        isVisible={isVisible}
        onClose={requestClose}
        title="Voice note"
        footer={
          state.phase === 'recorded' && (
            <View className="flex-row gap-card-gap">
              <AppButton label="Discard" variant="secondary" onPress={requestClose} className="flex-1" />
              <AppButton
                label="Keep"
                isBusy={isSaving}
                onPress={() => keepRecording(state.recording)}
                className="flex-1"
              />
            </View>
          )
        }
      >
        {(state.phase === 'idle' || state.phase === 'starting') && (
          <View className="h-56 justify-center">
            {isVisible && (
              <ActivityIndicator aria-label="Starting the microphone" color={colors.primaryText} />
            )}
          </View>
        )}
        {state.phase === 'recording' && (
          <RecordingPanel
            {...state}
            onDiscard={requestClose}
            onStop={stopRecording}
            onTogglePause={togglePause}
          />
        )}
        {state.phase === 'recorded' && <PlaybackPanel {...state} />}
        {state.phase === 'denied' && (
          <PermissionState
            icon="mic-off-outline"
            title="Microphone access is off"
            message="Allow microphone access in your device’s settings to record voice notes."
            onOpenSettings={systemSettings.open}
          >
            <AppButton label="Try again" variant="secondary" onPress={startRecording} />
          </PermissionState>
        )}
        {state.phase === 'failed' && (
          <StateMessage
            icon="mic-off-outline"
            tone="danger"
            title="Couldn’t record"
            message="End any call, check that the device has free space, then try again."
          >
            <AppButton label="Try again" variant="secondary" onPress={startRecording} />
          </StateMessage>
        )}
        {saveFailure && <NoticeBanner tone="danger" message={saveFailure} />}
      </ModalSheet>
      <ConfirmSheet
        isVisible={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        onConfirm={closeSheet}
        icon="trash-outline"
        title="Discard this voice note?"
        message="What you recorded will be lost."
        confirmLabel="Discard voice note"
        isDestructive
      />
    </>
  );
}
