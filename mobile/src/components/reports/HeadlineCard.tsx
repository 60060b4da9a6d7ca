import type { ReactNode } from 'react';
import { AppText, Badge, Card, Column, Row } from '@/components/ui';
import type { Trend } from '@/lib/reports/reportText';

interface HeadlineCardProps {
  title: string;
  value: string;
  /** What the figure measures. */
  description: string;
  trend?: Trend;
  children?: ReactNode;
}

export function HeadlineCard({ title, value, description, trend, children }: HeadlineCardProps) {
  return (
    <Card>
      <Column gap="none">
        <AppText variant="captionStrong" tone="secondary" role="heading">
          {title}
        </AppText>
        <Row isWrapping>
          <AppText variant="display">{value}</AppText>
          {trend && (
            <Badge
              label={trend.label}
              tone={trend.isIncrease ? 'warning' : 'success'}
              icon={trend.isIncrease ? 'arrowUp' : 'arrowDown'}
            />
          )}
        </Row>
      </Column>
      {children}
      <AppText variant="caption" tone="secondary">
        {description}
      </AppText>
    </Card>
  );
}
