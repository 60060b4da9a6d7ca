import { router } from 'expo-router';
import { StackScreen } from '@/components/shell/StackScreen';
import { AppText, Banner, Button, EmptyState, ProgressBar } from '@/components/ui';
import type { StockImport } from '@/hooks/imports/useStockImport';
import { importStrings } from '@/i18n/imports';
import type { ImportRow } from '@/lib/stockImport';

interface ImportProgressScreenProps {
  stockImport: StockImport;
  invalidRows: readonly ImportRow[];
}

export function ImportProgressScreen({ stockImport, invalidRows }: ImportProgressScreenProps) {
  const { status, sentCount, importedCount, totalCount, errorMessage, resumeImport } = stockImport;

  if (status === 'success') {
    const skippedCount = totalCount - importedCount;
    return (
      <StackScreen
        title={importStrings.title}
        footer={<Button label={importStrings.viewVehicles} onPress={() => router.dismissTo('/')} />}
      >
        <EmptyState
          icon="success"
          tone="success"
          title={importStrings.formatImported(importedCount)}
          message={skippedCount > 0 ? importStrings.formatSkipped(skippedCount) : importStrings.doneMessage}
        >
          {invalidRows.length > 0 && (
            <Banner
              tone="warning"
              message={importStrings.formatLeftOut(invalidRows.length)}
              detail={importStrings.formatLeftOutDetail(invalidRows.map((row) => row.rowNumber))}
            />
          )}
        </EmptyState>
      </StackScreen>
    );
  }

  const hasFailed = status === 'error';
  const heading = hasFailed
    ? ({ icon: 'warning', tone: 'warning', title: importStrings.interrupted, message: errorMessage } as const)
    : ({ icon: 'import', title: importStrings.importing, message: importStrings.keepOpen } as const);
  return (
    <StackScreen
      title={importStrings.title}
      footer={hasFailed && <Button label={importStrings.resume} icon="retry" onPress={resumeImport} />}
    >
      <EmptyState {...heading}>
        <ProgressBar label={importStrings.importing} fraction={sentCount / totalCount} />
        <AppText variant="bodyStrong" isCentred aria-live="polite">
          {importStrings.formatProgress(sentCount, totalCount)}
        </AppText>
      </EmptyState>
    </StackScreen>
  );
}
