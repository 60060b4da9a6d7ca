import { useState } from 'react';
import { AppText, Button, Card, Column } from '@/components/ui';
import { reportStrings } from '@/i18n/reports';
import { BarRow, type Bar } from './BarRow';

const PAGE_SIZE = 15;

interface BarListCardProps {
  title: string;
  /** What the bars measure. */
  description: string;
  bars: readonly Bar[];
  footnote?: string;
}

/** Horizontal bars on one scale. Renders nothing when `bars` is empty. */
export function BarListCard({ title, description, bars, footnote }: BarListCardProps) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (bars.length === 0) return null;
  const maxValue = Math.max(...bars.flatMap((bar) => [bar.value, bar.partValue ?? 0, bar.markerValue ?? 0]));
  const nextPageSize = Math.min(PAGE_SIZE, bars.length - visibleCount);

  return (
    <Card>
      <Column gap="none">
        <AppText variant="subheading" role="heading">
          {title}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {description}
        </AppText>
      </Column>
      {bars.slice(0, visibleCount).map((bar) => (
        <BarRow key={bar.id} bar={bar} maxValue={maxValue} />
      ))}
      {nextPageSize > 0 && (
        <Button
          label={reportStrings.formatShowMore(nextPageSize)}
          variant="text"
          onPress={() => setVisibleCount(visibleCount + nextPageSize)}
        />
      )}
      {footnote ? (
        <AppText variant="caption" tone="secondary">
          {footnote}
        </AppText>
      ) : null}
    </Card>
  );
}
