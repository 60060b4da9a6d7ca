import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { AudioPlayback, MediaSource, VideoPlayerProps } from '@/device/capture/types';

/** Media elements cannot send headers, so the file is downloaded first. */
function useBlobUrl({ uri, headers }: MediaSource, onError: () => void): string | undefined {
  const [blobUrl, setBlobUrl] = useState<string>();
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    const controller = new AbortController();
    fetch(uri, { headers, signal: controller.signal })
      .then((response) => (response.ok ? response.blob() : Promise.reject(new Error(`status ${response.status}`))))
      .then((blob) => setBlobUrl(URL.createObjectURL(blob)))
      .catch(() => controller.signal.aborted || handleError());
    return () => controller.abort();
  }, [uri, headers]);

  useEffect(() => () => URL.revokeObjectURL(blobUrl ?? ''), [blobUrl]);
  return blobUrl;
}

export function useAudioPlayback(source: MediaSource): AudioPlayback {
  const [isPlaying, setIsPlaying] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const blobUrl = useBlobUrl(source, () => setHasFailed(true));
  const audioRef = useRef<HTMLAudioElement>(null);

  useEffect(() => {
    if (!blobUrl) return;
    const audio = Object.assign(new Audio(blobUrl), { autoplay: true });
    audio.onplay = audio.onpause = () => setIsPlaying(!audio.paused);
    audio.onerror = () => setHasFailed(true);
    audioRef.current = audio;
    return () => audio.pause();
  }, [blobUrl]);

  return { isPlaying, hasFailed, play: async () => audioRef.current?.play(), pause: () => audioRef.current?.pause() };
}

export function VideoPlayer({ source, onError }: VideoPlayerProps) {
  return (
    <video
      src={useBlobUrl(source, onError)}
      autoPlay
      controls
      onError={onError}
      style={{ width: '100%', height: '100%' }}
    />
  );
}
