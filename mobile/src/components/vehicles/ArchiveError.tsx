import { Button, EmptyState } from '@/components/ui';
import { archiveStrings } from '@/i18n/archive';
import { commonStrings } from '@/i18n/common';
import { describeErrorCode } from '@/i18n/errors';
import { getErrorCode } from '@/services/api/ApiError';

export function ArchiveError({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const code = getErrorCode(error);
  const isOffline = code === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'offline' : 'error'}
      tone="neutral"
      title={isOffline ? archiveStrings.offlineTitle : archiveStrings.failedTitle}
      message={describeErrorCode(code)}
    >
      <Button size="standard" variant="secondary" label={commonStrings.retry} onPress={onRetry} />
    </EmptyState>
  );
}
