import { AppText, Button, Column, ConfirmSheet, Row } from '@/components/ui';
import { useIsReadOnly } from '@/hooks/useNow';
import { useRepeatGuard } from '@/hooks/useRepeatGuard';
import { useSettings } from '@/hooks/useWorkspaceState';
import { reviewStrings } from '@/i18n/damage';
import { jobStrings } from '@/i18n/jobs';
import { quoteRepair } from '@/lib/damage/damageFields';
import type { ReviewItem } from '@/lib/damage/damageReview';
import { formatPence } from '@/lib/money';
import { openSheet } from '@/stores/sheetStore';

interface ReviewFooterProps {
  items: readonly ReviewItem[];
  /** Asks first, because a transcript that arrives after confirmation adds no items. */
  isAwaitingTranscription: boolean;
  onConfirm: () => void;
}

export function ReviewFooter({ items, isAwaitingTranscription, onConfirm }: ReviewFooterProps) {
  const settings = useSettings();
  const isReadOnly = useIsReadOnly();
  // A sheet's Save button lies over this one, so a double tap on it must not also confirm.
  const isInert = useRepeatGuard(JSON.stringify(items));
  const quotes = items.map(({ fields }) => quoteRepair(settings, fields));
  const unpricedCount = quotes.filter((quote) => quote.isPriceMissing).length;
  const label = reviewStrings.formatCreateJobs(items.length);

  function confirmWithoutTranscript(): void {
    openSheet(
      <ConfirmSheet
        title={reviewStrings.untranscribedTitle}
        message={reviewStrings.untranscribedMessage}
        confirmLabel={label}
        cancelLabel={reviewStrings.keepWaiting}
        onConfirm={onConfirm}
      />,
    );
  }

  return (
    <Row gap="lg" isWrapping>
      <Column accessible gap="none">
        <AppText variant="caption" tone="secondary">
          {reviewStrings.estimate}
        </AppText>
        <AppText variant="heading">
          {formatPence(quotes.reduce((total, quote) => total + quote.estimatePence, 0))}
        </AppText>
        {unpricedCount > 0 && (
          <AppText variant="captionStrong" tone="warning">
            {jobStrings.formatUnpriced(unpricedCount)}
          </AppText>
        )}
      </Column>
      <Button
        isFlexible
        label={label}
        isDisabled={items.length === 0 || isReadOnly}
        isInert={isInert}
        onPress={isAwaitingTranscription ? confirmWithoutTranscript : onConfirm}
      />
    </Row>
  );
}
