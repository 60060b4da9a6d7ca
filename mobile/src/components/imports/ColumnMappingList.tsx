import { STOCK_FIELDS, type ColumnMapping, type StockField } from '@prepline/domain';
import { AppText, Banner, ListGroup, ListRow, OptionSheet } from '@/components/ui';
import { importStrings } from '@/i18n/imports';
import { vehicleFieldStrings } from '@/i18n/vehicles';
import { hasRegistrationColumn, listColumnNames, remapField, type ImportPreview } from '@/lib/stockImport';
import { formatRegistration } from '@/lib/vehicles/vehicleText';
import { openSheet } from '@/stores/sheetStore';

const NO_COLUMN_INDEX = -1;

interface ColumnMappingListProps {
  preview: ImportPreview;
  /** Blocks a second change while the first is being previewed. */
  isBusy: boolean;
  onChange: (mapping: ColumnMapping) => void;
}

function formatFieldValue(field: StockField, value: string | number): string {
  if (field === 'registration') return formatRegistration(String(value));
  return field === 'mileage' ? vehicleFieldStrings.formatMileage(Number(value)) : String(value);
}

export function ColumnMappingList({ preview: { columns, rows }, isBusy, onChange }: ColumnMappingListProps) {
  const columnNames = listColumnNames(columns);
  const unusedHeaders = columns.filter(({ header, field }) => header && !field).map(({ header }) => header);
  const findColumnIndex = (field: StockField) => columns.findIndex((column) => column.field === field);

  function describeField(field: StockField): string | undefined {
    if (findColumnIndex(field) === NO_COLUMN_INDEX) return importStrings.notImported;
    const example = rows.find((row) => row.vehicle[field])?.vehicle[field];
    return example ? importStrings.formatExample(formatFieldValue(field, example)) : undefined;
  }

  function chooseColumn(field: StockField): void {
    openSheet(
      <OptionSheet
        title={vehicleFieldStrings[field]}
        options={[
          { value: NO_COLUMN_INDEX, label: importStrings.notImported },
          ...columnNames.map((label, index) => ({ value: index, label })),
        ]}
        value={findColumnIndex(field)}
        onSelect={(index) => onChange(remapField(columns, field, index === NO_COLUMN_INDEX ? null : index))}
      />,
    );
  }

  return (
    <>
      {!hasRegistrationColumn(columns) && <Banner tone="warning" message={importStrings.registrationNeeded} />}
      <ListGroup>
        {STOCK_FIELDS.map((field) => (
          <ListRow
            key={field}
            title={vehicleFieldStrings[field]}
            subtitle={describeField(field)}
            value={columnNames[findColumnIndex(field)]}
            onPress={() => isBusy || chooseColumn(field)}
          />
        ))}
      </ListGroup>
      {unusedHeaders.length > 0 && (
        <AppText variant="caption" tone="secondary">
          {importStrings.formatUnusedColumns(unusedHeaders)}
        </AppText>
      )}
    </>
  );
}
