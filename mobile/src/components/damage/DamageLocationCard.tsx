import type { DamageItem } from '@prepline/domain';
import { Badge, Card, Row } from '@/components/ui';
import { getSeverityLabel } from '@/i18n/damage';
import { getDamageFields } from '@/lib/damage/damageFields';
import { CarDiagram } from './CarDiagram';
import { DamageHeading } from './DamageItemCard';
import { SEVERITY_TONES } from './DamageNumber';

/** What one confirmed item is and where it is on the car. */
export function DamageLocationCard({ item }: { item: DamageItem }) {
  const fields = getDamageFields(item);
  if (!fields) return null;
  return (
    <Card>
      <Row>
        <DamageHeading fields={fields} />
        <Badge tone={SEVERITY_TONES[fields.severity]} label={getSeverityLabel(fields.severity)} />
      </Row>
      <CarDiagram markers={[fields]} />
    </Card>
  );
}
