import type { DamageItem } from '@prepline/domain';
import { AppText, Badge, Card, Column, Row } from '@/components/ui';
import { getAreaLabel, getSeverityLabel } from '@/i18n/damage';
import { describeDamage, getDamageFields } from '@/lib/damageFields';
import { CarDiagram } from './CarDiagram';
import { SEVERITY_TONES } from './DamageNumber';

/** What one confirmed item is and where it is on the car. */
export function DamageLocationCard({ item }: { item: DamageItem }) {
  const fields = getDamageFields(item);
  if (!fields) return null;
  return (
    <Card>
      <Row>
        <Column gap="none" isFlexible>
          <AppText variant="subheading">{getAreaLabel(fields.area)}</AppText>
          <AppText variant="caption" tone="secondary">
            {describeDamage(fields)}
          </AppText>
        </Column>
        <Badge tone={SEVERITY_TONES[fields.severity]} label={getSeverityLabel(fields.severity)} />
      </Row>
      <CarDiagram markers={[fields]} />
    </Card>
  );
}
