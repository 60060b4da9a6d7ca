import type { AudioMode } from 'expo-audio';

// iOS refuses allowsRecording without playsInSilentMode.
export const RECORDING_MODE: Partial<AudioMode> = { allowsRecording: true, playsInSilentMode: true };
export const PLAYBACK_MODE: Partial<AudioMode> = { allowsRecording: false, playsInSilentMode: true };
