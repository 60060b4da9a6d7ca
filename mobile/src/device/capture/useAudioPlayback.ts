import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useCallback, useEffect, useState } from 'react';
import { PLAYBACK_MODE } from './audioModes';
import type { AudioPlayback, MediaSource } from './types';

const END_TOLERANCE_SECONDS = 0.1;

export function useAudioPlayback(source: MediaSource): AudioPlayback {
  const player = useAudioPlayer(source);
  const { playing, error } = useAudioPlayerStatus(player);
  const [hasStartFailed, setHasStartFailed] = useState(false);

  const play = useCallback(() => {
    async function startPlayer(): Promise<void> {
      await setAudioModeAsync(PLAYBACK_MODE);
      // A finished player stays at its end.
      if (player.duration > 0 && player.currentTime >= player.duration - END_TOLERANCE_SECONDS) await player.seekTo(0);
      player.play();
    }
    return startPlayer().catch(() => setHasStartFailed(true));
  }, [player]);

  useEffect(() => void play(), [play]);

  return { isPlaying: playing, hasFailed: hasStartFailed || Boolean(error), play, pause: () => player.pause() };
}
