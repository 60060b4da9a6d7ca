import { severitySchema } from '@prepline/domain';
import { AppText, Card, Row } from '@/components/ui';
import { capitaliseFirst } from '@/lib/text';
import { PriceCell } from './PriceCell';
import { RoutingBadge } from './RoutingBadge';

export function PriceCard({ repairType }: { repairType: string }) {
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <AppText variant="subheading" role="heading">
          {capitaliseFirst(repairType)}
        </AppText>
        <RoutingBadge repairType={repairType} />
      </Row>
      <Row align="stretch" isWrapping>
        {severitySchema.options.map((severity) => (
          <PriceCell key={severity} repairType={repairType} severity={severity} />
        ))}
      </Row>
    </Card>
  );
}
