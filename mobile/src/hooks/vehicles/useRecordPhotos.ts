import type { Vehicle } from '@prepline/domain';
import { useQueries } from '@tanstack/react-query';
import { useMemberServices } from '@/hooks/useServices';
import { listUploadedPhotoIds } from '@/lib/preparationRecord/recordContents';
import { fetchThumbnailDataUri } from '@/services/api/thumbnails';

/** Fetches a vehicle's damage photos as data URIs, because the print renderer cannot send the bearer header. */
export function useRecordPhotos(vehicle: Vehicle) {
  const { api } = useMemberServices();
  const photoIds = listUploadedPhotoIds(vehicle);
  const queries = useQueries({
    queries: photoIds.map((id) => ({
      queryKey: ['thumbnailDataUri', id],
      queryFn: () => fetchThumbnailDataUri(api, id),
      staleTime: Infinity,
    })),
  });
  const failedQueries = queries.filter((query) => query.isError);

  return {
    photoUris: Object.fromEntries(photoIds.map((id, index) => [id, queries[index]?.data])),
    photoCount: photoIds.length,
    missingCount: failedQueries.length,
    isLoading: queries.some((query) => query.isFetching),
    retryPhotos: () => failedQueries.forEach((query) => void query.refetch()),
  };
}
