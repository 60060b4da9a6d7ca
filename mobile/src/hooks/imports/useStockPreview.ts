import { MAX_STOCK_FILE_BYTES, type ColumnMapping } from '@prepline/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { PickedDocument } from '@/device/documents/types';
import { useAdapters, useMemberServices } from '@/hooks/useServices';
import { describeErrorCode } from '@/i18n/errors';
import { importStrings } from '@/i18n/imports';
import type { ImportPreview } from '@/lib/stockImport';
import { ApiError, getErrorCode } from '@/services/api/ApiError';
import { previewStockFile } from '@/services/api/imports';

/** The one error whose message the server words for users, because it names the row at fault. */
const FILE_ERROR_CODE = 'invalid_stock_file';

function describePreviewError(error: Error): string {
  const code = getErrorCode(error);
  return code === FILE_ERROR_CODE ? error.message : describeErrorCode(code);
}

/** Picks a stock file and previews it. The last good preview stays while another loads or fails. */
export function useStockPreview() {
  const { api } = useMemberServices();
  const { pickDocument } = useAdapters();
  const [selection, setSelection] = useState<{ file: PickedDocument; preview: ImportPreview }>();

  const upload = useMutation({
    async mutationFn({ file, mapping }: { file: PickedDocument; mapping?: ColumnMapping }) {
      if ((file.sizeBytes ?? 0) > MAX_STOCK_FILE_BYTES)
        throw new ApiError(413, FILE_ERROR_CODE, importStrings.tooLarge);
      setSelection({ file, preview: await previewStockFile(api, file.formPart, mapping) });
    },
  });
  const picker = useMutation({
    async mutationFn() {
      const file = await pickDocument();
      if (file) upload.mutate({ file });
    },
  });
  const error = picker.error ?? upload.error;
  const isRetryable = upload.isError && getErrorCode(upload.error) !== FILE_ERROR_CODE;

  return {
    selection,
    isPicking: picker.isPending,
    isReading: upload.isPending,
    errorMessage: error ? describePreviewError(error) : undefined,
    /** Defined after a failure that was not caused by the file. */
    retryUpload: isRetryable ? () => upload.mutate(upload.variables) : undefined,
    chooseFile: () => picker.mutate(),
    changeMapping: (mapping: ColumnMapping) => selection && upload.mutate({ file: selection.file, mapping }),
  };
}
