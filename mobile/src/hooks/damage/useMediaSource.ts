import { skipToken, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import type { MediaSource } from '@/device/capture/types';
import { useAdapters, useMemberServices } from '@/hooks/useServices';
import type { DamageMedia } from '@/lib/damage/damageMedia';
import { checkMediaAccess, getRemoteSource } from '@/services/api/media';

/** Where an image view or a player finds a file: on this phone while it is queued, otherwise on the server. */
export function useMediaSource({ id, kind, queuedEntry, isAvailable }: DamageMedia, isThumbnail = false) {
  const { mediaFiles, network } = useAdapters();
  const { api } = useMemberServices();
  const viewId = useId();
  const [failureCount, setFailureCount] = useState(0);

  async function resolveSource(): Promise<MediaSource & { cacheKey?: string }> {
    const localUri = queuedEntry && (await mediaFiles.findUri(queuedEntry.fileName));
    if (localUri) return { uri: localUri };
    // A photo is first tried unchecked, so that a cached one shows offline.
    if (kind !== 'photo' || failureCount > 0) await checkMediaAccess(api, id);
    const cacheKey = isThumbnail ? `${id}-thumbnail` : id;
    return { ...(await getRemoteSource(api, network.apiUrl, id, isThumbnail)), cacheKey };
  }

  // Resolved once for each view, so that finishing an upload neither reloads an image nor restarts a player.
  const { data, isError } = useQuery({
    queryKey: ['media-source', id, viewId, failureCount > 0],
    queryFn: isAvailable ? resolveSource : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });

  const hasFailed = isError || failureCount > 1;
  return {
    source: hasFailed ? undefined : data,
    hasFailed,
    /** The first failure resolves the source again: the token may have expired or the local file may be gone. */
    reportFailure: () => setFailureCount((count) => count + 1),
  };
}
