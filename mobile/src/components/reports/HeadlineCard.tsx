import type { ReactNode } from 'react';
import { AppText, Badge, Card, Column, Row } from '@/components/ui';
import type { Trend } from '@/lib/reports/reportText';

/** The longest value, such as "£99,999.00", that fits a 320 dp screen at display size. */
const MAX_DISPLAY_LENGTH = 10;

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
          <AppText variant={value.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}>{value}</AppText>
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
