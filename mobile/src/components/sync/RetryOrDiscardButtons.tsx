import { Button, ConfirmSheet, Row } from '@/components/ui';
import { syncStrings } from '@/i18n/sync';
import { openSheet } from '@/stores/sheetStore';
import { showStorageFailure } from '@/stores/showStorageFailure';

interface RetryOrDiscardButtonsProps {
  discardTitle: string;
  discardMessage: string;
  onRetry: () => Promise<void>;
  /** Called after the user confirms. */
  onDiscard: () => Promise<void>;
}

export function RetryOrDiscardButtons({
  discardTitle,
  discardMessage,
  onRetry,
  onDiscard,
}: RetryOrDiscardButtonsProps) {
  function confirmDiscard(): void {
    openSheet(
      <ConfirmSheet
        isDestructive
        title={discardTitle}
        message={discardMessage}
        confirmLabel={syncStrings.discard}
        onConfirm={() => onDiscard().catch(showStorageFailure)}
      />,
    );
  }

  return (
    <Row>
      <Button isFlexible label={syncStrings.discard} variant="secondary" size="standard" onPress={confirmDiscard} />
      <Button
        isFlexible
        label={syncStrings.retry}
        variant="secondary"
        size="standard"
        icon="retry"
        onPress={() => onRetry().catch(showStorageFailure)}
      />
    </Row>
  );
}
