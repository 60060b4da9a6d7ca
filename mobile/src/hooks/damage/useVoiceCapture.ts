import { useEffect, useEffectEvent, useState } from 'react';
import type { CapturedFile } from '@/device/capture/types';
import { useAdapters } from '@/hooks/useServices';
import type { CaptureTarget } from '@/types/media';
import { useCapturePermissions } from './useCapturePermissions';
import { showCaptureFailure, useSaveCapture } from './useSaveCapture';

export type VoiceCapture = ReturnType<typeof useVoiceCapture>;

export function useVoiceCapture(target: CaptureTarget, onSaved: () => void) {
  const { useVoiceRecorder, lifecycle, playHaptic } = useAdapters();
  const { deniedPermission, requestPermissions } = useCapturePermissions('audio');
  const saveCapture = useSaveCapture();
  const [phase, setPhase] = useState<'idle' | 'starting' | 'recording' | 'saving' | 'saved'>('idle');

  function handleFailure(): void {
    showCaptureFailure('recorder');
    setPhase('idle');
  }

  async function saveRecording(file: CapturedFile): Promise<void> {
    setPhase('saving');
    setPhase((await saveCapture(file, target)) ? 'saved' : 'idle');
  }

  const recorder = useVoiceRecorder((file) => (file ? void saveRecording(file) : handleFailure()));

  async function startRecording(): Promise<void> {
    setPhase('starting');
    if (await requestPermissions()) return setPhase('idle');
    // iOS mutes haptics once the microphone is open.
    playHaptic('selection');
    await recorder.start();
    setPhase('recording');
  }

  function finishRecording(): void {
    setPhase('saving');
    recorder.stop().catch(handleFailure);
  }

  // The system pauses a recording in the background and may then kill the app, so leaving saves the note.
  const handleForegroundChange = useEffectEvent((isForeground: boolean) => {
    if (!isForeground && phase === 'recording') finishRecording();
  });
  useEffect(() => lifecycle.subscribeToForeground((isForeground) => handleForegroundChange(isForeground)), [lifecycle]);

  // Runs after the render that lifts the caller's navigation guard.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (phase === 'saved') handleSaved();
  }, [phase]);

  return {
    phase,
    deniedPermission,
    getStatus: recorder.getStatus,
    startRecording: () => startRecording().catch(handleFailure),
    finishRecording,
  };
}
