import { useState } from 'react';
import { useMediaSource } from '@/hooks/damage/useMediaSource';
import { useAdapters } from '@/hooks/useServices';
import { mediaStrings } from '@/i18n/media';
import type { DamageMedia } from '@/lib/damage/damageMedia';
import { MediaViewerFrame, MediaViewerStatus } from './MediaViewerFrame';

function VideoContent({ video, onRetry }: { video: DamageMedia; onRetry: () => void }) {
  const { VideoPlayer } = useAdapters();
  const { source, hasFailed, reportFailure } = useMediaSource(video);
  if (source) return <VideoPlayer source={source} onError={reportFailure} />;
  return <MediaViewerStatus isAvailable={video.isAvailable} hasFailed={hasFailed} onRetry={onRetry} />;
}

export function VideoViewer({ video }: { video: DamageMedia }) {
  const [attemptCount, setAttemptCount] = useState(0);
  return (
    <MediaViewerFrame title={mediaStrings.kinds.video}>
      <VideoContent key={attemptCount} video={video} onRetry={() => setAttemptCount(attemptCount + 1)} />
    </MediaViewerFrame>
  );
}
