import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { PlaybackStatus, VoicePlayer } from '../services/AudioService';
import { useShowToast } from './useShowToast';

/** Plays the audio file at `uri`. The native player is created on the first play. */
export function useVoicePlayback(uri: string) {
  const { audio } = useServices();
  const showToast = useShowToast();
  const player = useRef<VoicePlayer>(null);
  const [status, setStatus] = useState<PlaybackStatus>({ isPlaying: false, positionMs: 0 });

  useEffect(
    () => () => {
      player.current?.release();
      player.current = null;
    },
    [uri],
  );

  async function togglePlayback() {
    try {
      player.current ??= audio.createPlayer(uri, setStatus);
      if (status.isPlaying) player.current.pause();
      else await player.current.play();
    } catch {
      showToast('This voice note couldn’t be played.', 'danger');
    }
  }

  return { ...status, togglePlayback };
}
