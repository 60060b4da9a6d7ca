import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { MAX_VOICE_SECONDS } from '@/constants/capture';
import type { CapturedFile, VoiceRecorder } from '@/device/capture/types';

const CONTENT_TYPE = 'audio/webm';
const SILENCE_DB = -160;

async function startSession() {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const audioContext = new AudioContext();
  const analyser = new AnalyserNode(audioContext, { fftSize: 8192 });
  audioContext.createMediaStreamSource(stream).connect(analyser);
  const recorder = new MediaRecorder(stream, { mimeType: CONTENT_TYPE });
  const startTimeMs = performance.now();
  const limitTimer = setTimeout(() => recorder.stop(), MAX_VOICE_SECONDS * 1000);
  recorder.start();

  return {
    recorder,
    getStatus() {
      const samples = new Float32Array(analyser.fftSize);
      analyser.getFloatTimeDomainData(samples);
      const levelDb = 20 * Math.log10(Math.hypot(...samples) / Math.sqrt(samples.length));
      return { durationMs: performance.now() - startTimeMs, levelDb: Math.max(SILENCE_DB, levelDb) };
    },
    close() {
      clearTimeout(limitTimer);
      for (const track of stream.getTracks()) track.stop();
      void audioContext.close();
    },
  };
}

export function useVoiceRecorder(onFinish: (file: CapturedFile | null) => void): VoiceRecorder {
  const [session, setSession] = useState<Awaited<ReturnType<typeof startSession>>>();

  const handleData = useEffectEvent(({ data }: BlobEvent) => {
    setSession(undefined);
    onFinish(
      data.size > 0
        ? { kind: 'audio', uri: URL.createObjectURL(data), contentType: CONTENT_TYPE, extension: '.webm' }
        : null,
    );
  });

  useEffect(() => {
    if (!session) return;
    const controller = new AbortController();
    session.recorder.addEventListener('dataavailable', (event) => handleData(event), { signal: controller.signal });
    return () => {
      controller.abort();
      session.close();
    };
  }, [session]);

  return useMemo(
    () => ({
      start: async () => setSession(await startSession()),
      stop: async () => session?.recorder.stop(),
      getStatus: () => session?.getStatus() ?? { durationMs: 0, levelDb: SILENCE_DB },
    }),
    [session],
  );
}
