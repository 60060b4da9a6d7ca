import type { DamageItem, Vehicle } from '@prepline/domain';
import { StyleSheet } from 'react-native';
import { Badge, Card, Row } from '@/components/ui';
import { getSeverityLabel } from '@/i18n/damage';
import { getDamageFields } from '@/lib/damage/damageFields';
import { getDamageNumber } from '@/lib/damage/damageItems';
import { CarDiagram } from './CarDiagram';
import { DamageHeading } from './DamageItemCard';
import { DamageNumber, SEVERITY_TONES } from './DamageNumber';

/** What one confirmed item is and where it is on the car. */
export function DamageLocationCard({ vehicle, item }: { vehicle: Vehicle; item: DamageItem }) {
  const fields = getDamageFields(item);
  if (!fields) return null;
  const itemNumber = getDamageNumber(vehicle, item);
  return (
    <Card>
      <Row gap="md" isWrapping>
        <DamageNumber itemNumber={itemNumber} severity={fields.severity} />
        <Row style={styles.heading}>
          <DamageHeading fields={fields} />
        </Row>
        <Badge tone={SEVERITY_TONES[fields.severity]} label={getSeverityLabel(fields.severity)} />
      </Row>
      <CarDiagram markers={[{ ...fields, itemNumber }]} />
    </Card>
  );
}

// The severity wraps below the heading instead of leaving it less than this share of the row.
const styles = StyleSheet.create({ heading: { flexGrow: 1, flexBasis: '50%' } });
