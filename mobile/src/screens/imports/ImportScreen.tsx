import { useMemo } from 'react';
import { ImportIntro } from '@/components/imports/ImportIntro';
import { ImportOptionsSheet } from '@/components/imports/ImportOptionsSheet';
import { ImportReview } from '@/components/imports/ImportReview';
import { RoleGate } from '@/components/shell/RoleGate';
import { StackScreen } from '@/components/shell/StackScreen';
import { Button } from '@/components/ui';
import { useStockImport } from '@/hooks/imports/useStockImport';
import { useStockPreview } from '@/hooks/imports/useStockPreview';
import { useIsReadOnly } from '@/hooks/useNow';
import { commonStrings } from '@/i18n/common';
import { importStrings } from '@/i18n/imports';
import { groupRowsByStatus, hasRegistrationColumn } from '@/lib/stockImport';
import { openSheet } from '@/stores/sheetStore';
import { ImportProgressScreen } from './ImportProgressScreen';

function ImportSteps() {
  const isReadOnly = useIsReadOnly();
  const { selection, isPicking, isReading, errorMessage, retryUpload, chooseFile, changeMapping } = useStockPreview();
  const stockImport = useStockImport();
  const rowsByStatus = useMemo(() => groupRowsByStatus(selection?.preview.rows ?? []), [selection]);

  if (stockImport.status !== 'idle')
    return <ImportProgressScreen stockImport={stockImport} invalidRows={rowsByStatus.invalid} />;

  function openOptions(): void {
    const vehicles = rowsByStatus.new.map((row) => row.vehicle);
    openSheet(
      <ImportOptionsSheet
        vehicleCount={vehicles.length}
        onConfirm={(options) => stockImport.startImport({ ...options, vehicles })}
      />,
    );
  }

  function describeMainAction() {
    const newCount = rowsByStatus.new.length;
    if (newCount > 0) return { label: importStrings.formatContinue(newCount), onPress: openOptions };
    if (retryUpload) return { label: commonStrings.retry, icon: 'retry', onPress: retryUpload } as const;
    if (selection && !hasRegistrationColumn(selection.preview.columns))
      return { label: importStrings.continue, isDisabled: true, onPress: openOptions };
    const label = selection || errorMessage ? importStrings.chooseAnotherFile : importStrings.chooseFile;
    return { label, icon: 'import', onPress: chooseFile } as const;
  }
  const { label, ...buttonProps } = describeMainAction();
  const footer = !isReadOnly && (
    <Button
      {...buttonProps}
      label={isReading ? importStrings.reading : label}
      isInert={isPicking}
      isLoading={isReading}
    />
  );

  return (
    <StackScreen title={importStrings.title} footer={footer} isScrollable={!selection}>
      {selection ? (
        <ImportReview
          key={selection.file.name}
          fileName={selection.file.name}
          preview={selection.preview}
          rowsByStatus={rowsByStatus}
          errorMessage={errorMessage}
          isBusy={isPicking || isReading}
          onChangeFile={chooseFile}
          onChangeMapping={changeMapping}
        />
      ) : (
        <ImportIntro errorMessage={errorMessage} />
      )}
    </StackScreen>
  );
}

export function ImportScreen() {
  return (
    <RoleGate minimumRole="manager">
      <ImportSteps />
    </RoleGate>
  );
}
