import { STOCK_BATCH_SIZE } from '@prepline/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useAdapters, useMemberServices } from '@/hooks/useServices';
import { describeErrorCode } from '@/i18n/errors';
import { getErrorCode } from '@/services/api/ApiError';
import { importVehicles } from '@/services/api/imports';
import type { ApiSchemas } from '@/types/api';

export type StockImport = ReturnType<typeof useStockImport>;

/** Sends vehicles in batches. Resuming repeats the failed batch, whose saved cars the server then skips. */
export function useStockImport() {
  const { api, syncEngine } = useMemberServices();
  const { playHaptic } = useAdapters();
  const [progress, setProgress] = useState({ sentCount: 0, importedCount: 0 });

  const { mutate, status, error, variables } = useMutation({
    async mutationFn({ vehicles, ...options }: ApiSchemas['ImportBatch']) {
      // The chosen site or prep plan may still be in the outbox.
      await syncEngine.sync();
      let { sentCount, importedCount } = progress;
      while (sentCount < vehicles.length) {
        const batch = vehicles.slice(sentCount, sentCount + STOCK_BATCH_SIZE);
        importedCount += (await importVehicles(api, { ...options, vehicles: batch })).importedCount;
        sentCount += batch.length;
        setProgress({ sentCount, importedCount });
      }
      await syncEngine.sync();
    },
    onSuccess: () => playHaptic('success'),
    onError: () => playHaptic('error'),
  });

  return {
    ...progress,
    status,
    totalCount: variables?.vehicles.length ?? 0,
    errorMessage: error ? describeErrorCode(getErrorCode(error)) : undefined,
    startImport: mutate,
    resumeImport: () => variables && mutate(variables),
  };
}
