import { useMutation } from '@tanstack/react-query';
import { describeErrorCode } from '@/i18n/errors';
import { exportStrings } from '@/i18n/exports';
import { getErrorCode } from '@/services/api/ApiError';
import { shareExport, type ExportRequest } from '@/services/api/exports';
import { showToast } from '@/stores/showToast';
import { useAdapters, useMemberServices } from '@/hooks/useServices';

export function useExport(request: ExportRequest) {
  const adapters = useAdapters();
  const { api, syncEngine } = useMemberServices();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      // The server builds the file, so pending operations such as a time correction must reach it first.
      await syncEngine.sync();
      await shareExport(adapters, api, request);
    },
    onError: (error) =>
      showToast({ tone: 'danger', message: exportStrings.formatFailure(describeErrorCode(getErrorCode(error))) }),
  });
  return { isExporting: isPending, startExport: () => isPending || mutate() };
}
