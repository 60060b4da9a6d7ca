import { AppText, Badge, Card, Column, Row } from '@/components/ui';
import { DetailsCaption } from '@/components/vehicles/DetailsCaption';
import { NumberPlate } from '@/components/vehicles/NumberPlate';
import { importStrings } from '@/i18n/imports';
import { vehicleFieldStrings } from '@/i18n/vehicles';
import type { ImportRow } from '@/lib/stockImport';
import { formatVehicleName } from '@/lib/vehicles/vehicleText';

export const ROW_STATUS_TONES = { new: 'success', duplicate: 'neutral', invalid: 'danger' } as const;

export function ImportRowCard({ row: { rowNumber, status, vehicle, message } }: { row: ImportRow }) {
  const summary = message ?? formatVehicleName(vehicle);
  const details = [
    vehicle.stockNo,
    vehicle.mileage !== null && vehicleFieldStrings.formatMileage(vehicle.mileage),
    vehicle.keyTag && vehicleFieldStrings.formatKeyTag(vehicle.keyTag),
  ];

  return (
    <Card>
      <Column gap="xs" accessible>
        <Row justify="space-between" isWrapping>
          <Row>
            {vehicle.registration ? <NumberPlate registration={vehicle.registration} size="small" /> : null}
            <AppText variant="label" tone="secondary">
              {importStrings.formatRow(rowNumber)}
            </AppText>
          </Row>
          <Badge tone={ROW_STATUS_TONES[status]} label={importStrings.rowStatuses[status]} />
        </Row>
        {summary ? <AppText variant={message ? 'body' : 'bodyStrong'}>{summary}</AppText> : null}
        <DetailsCaption details={details} />
      </Column>
    </Card>
  );
}
