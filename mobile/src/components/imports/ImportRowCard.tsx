import { AppText, Badge, Card, Column, Row } from '@/components/ui';
import { NumberPlate } from '@/components/vehicles/NumberPlate';
import { importStrings } from '@/i18n/imports';
import { vehicleFieldStrings } from '@/i18n/vehicles';
import type { ImportRow } from '@/lib/stockImport';
import { joinDetails } from '@/lib/text';
import { formatVehicleName } from '@/lib/vehicles/vehicleText';

export const ROW_STATUS_TONES = { new: 'success', duplicate: 'neutral', invalid: 'danger' } as const;

export function ImportRowCard({ row: { rowNumber, status, vehicle, message } }: { row: ImportRow }) {
  const summary = message ?? formatVehicleName(vehicle);
  const details = joinDetails(
    vehicle.stockNo,
    vehicle.mileage !== null && vehicleFieldStrings.formatMileage(vehicle.mileage),
    vehicle.keyTag && vehicleFieldStrings.formatKeyTag(vehicle.keyTag),
  );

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
        {details ? (
          <AppText variant="caption" tone="secondary">
            {details}
          </AppText>
        ) : null}
      </Column>
    </Card>
  );
}
