import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { VoiceRecorder, VoiceRecording } from '../services/AudioService';

export const MAX_VOICE_DURATION_MS = 5 * 60_000;
const POLL_INTERVAL_MS = 100;

export type VoiceRecorderState =
  | { phase: 'idle' | 'starting' | 'denied' | 'failed' }
  /** `levels` has one input level from 0 to 1 for each poll. */
  | { phase: 'recording'; isPaused: boolean; durationMs: number; levels: number[] }
  | { phase: 'recorded'; recording: VoiceRecording; levels: number[] };

/** Drives one recording at a time from the native recorder's status, which interruptions change too. */
export function useVoiceRecorder() {
  const { audio } = useServices();
  const recorder = useRef<VoiceRecorder>(null);
  const startCount = useRef(0);
  const [state, setState] = useState<VoiceRecorderState>({ phase: 'idle' });

  /** Drops the current recording, or the one that is still starting. */
  function releaseRecorder() {
    startCount.current += 1;
    recorder.current?.stop().catch(() => undefined);
    recorder.current = null;
  }

  async function startRecording() {
    releaseRecorder();
    const startNumber = startCount.current;
    const isCancelled = () => startNumber !== startCount.current;
    setState({ phase: 'starting' });
    try {
      const isGranted = await audio.requestPermission();
      if (isCancelled()) return;
      if (!isGranted) return setState({ phase: 'denied' });
      const startedRecorder = await audio.startRecording();
      if (isCancelled()) return void (await startedRecorder.stop());
      recorder.current = startedRecorder;
      setState({ phase: 'recording', isPaused: false, durationMs: 0, levels: [] });
    } catch {
      if (!isCancelled()) setState({ phase: 'failed' });
    }
  }

  /** Resolves with the recording, or with undefined when there is none. */
  async function stopRecording(): Promise<VoiceRecording | undefined> {
    const activeRecorder = recorder.current;
    if (!activeRecorder || state.phase !== 'recording') return undefined;
    recorder.current = null;
    try {
      const { uri, durationMs } = await activeRecorder.stop();
      const recording = { uri, durationMs: Math.min(durationMs, MAX_VOICE_DURATION_MS) };
      setState({ phase: 'recorded', recording, levels: state.levels });
      return recording;
    } catch {
      setState({ phase: 'failed' });
      return undefined;
    }
  }

  function togglePause() {
    if (recorder.current?.getStatus().isRecording) recorder.current.pause();
    else recorder.current?.resume();
  }

  function resetRecorder() {
    releaseRecorder();
    setState({ phase: 'idle' });
  }

  const pollStatus = useEffectEvent(() => {
    if (!recorder.current || state.phase !== 'recording') return;
    const { isRecording, hasEnded, durationMs, level } = recorder.current.getStatus();
    if (hasEnded || durationMs >= MAX_VOICE_DURATION_MS - POLL_INTERVAL_MS) return void stopRecording();
    if (!isRecording && state.isPaused) return;
    const levels = isRecording ? [...state.levels, level] : state.levels;
    setState({ phase: 'recording', isPaused: !isRecording, durationMs, levels });
  });

  useEffect(() => {
    if (state.phase !== 'recording') return;
    const timer = setInterval(() => pollStatus(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [state.phase]);

  useEffect(() => releaseRecorder, []);

  return { state, startRecording, stopRecording, togglePause, resetRecorder };
}
