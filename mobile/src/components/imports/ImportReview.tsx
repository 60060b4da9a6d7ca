import type { ColumnMapping } from '@prepline/domain';
import { useMemo, useState } from 'react';
import {
  AppText,
  Banner,
  CardList,
  EmptyState,
  ListGroup,
  ListRow,
  Row,
  SegmentedControl,
  StatTile,
} from '@/components/ui';
import { importStrings } from '@/i18n/imports';
import { hasRegistrationColumn, type ImportPreview, type ImportRow } from '@/lib/stockImport';
import { ColumnMappingList } from './ColumnMappingList';
import { ImportRowCard, ROW_STATUS_TONES } from './ImportRowCard';

const STATUSES = ['new', 'duplicate', 'invalid'] as const;
const SECTIONS = ['cars', 'problems', 'columns'] as const;
const SEGMENTS = SECTIONS.map((value) => ({ value, label: importStrings.sections[value] }));

interface ImportReviewProps {
  fileName: string;
  preview: ImportPreview;
  rowsByStatus: Record<ImportRow['status'], ImportRow[]>;
  errorMessage: string | undefined;
  isBusy: boolean;
  onChangeFile: () => void;
  onChangeMapping: (mapping: ColumnMapping) => void;
}

function getInitialSection({ columns, rows }: ImportPreview): (typeof SECTIONS)[number] {
  if (!hasRegistrationColumn(columns)) return 'columns';
  return rows.every((row) => row.status === 'new') ? 'cars' : 'problems';
}

export function ImportReview({
  fileName,
  preview,
  rowsByStatus,
  errorMessage,
  isBusy,
  onChangeFile,
  onChangeMapping,
}: ImportReviewProps) {
  const [section, setSection] = useState(() => getInitialSection(preview));
  const sectionRows = useMemo(
    () => ({ cars: rowsByStatus.new, problems: [...rowsByStatus.invalid, ...rowsByStatus.duplicate], columns: [] }),
    [rowsByStatus],
  );

  const header = (
    <>
      <ListGroup>
        <ListRow
          icon="document"
          title={fileName}
          subtitle={importStrings.changeFile}
          onPress={() => isBusy || onChangeFile()}
        />
      </ListGroup>
      {errorMessage && <Banner tone="danger" message={importStrings.unreadableTitle} detail={errorMessage} />}
      <Row align="stretch" isWrapping>
        {STATUSES.map((status) => (
          <StatTile
            key={status}
            label={
              rowsByStatus[status].length === 1 ? importStrings.rowStatuses[status] : importStrings.statuses[status]
            }
            value={rowsByStatus[status].length.toLocaleString('en-GB')}
            tone={rowsByStatus[status].length > 0 ? ROW_STATUS_TONES[status] : 'secondary'}
          />
        ))}
      </Row>
      <SegmentedControl segments={SEGMENTS} value={section} onChange={setSection} />
      {section === 'problems' && rowsByStatus.invalid.length > 0 && (
        <AppText variant="caption" tone="secondary">
          {importStrings.problemsHint}
        </AppText>
      )}
      {section === 'columns' && <ColumnMappingList preview={preview} isBusy={isBusy} onChange={onChangeMapping} />}
    </>
  );

  return (
    <CardList
      header={header}
      data={sectionRows[section]}
      keyExtractor={(row) => String(row.rowNumber)}
      renderItem={({ item }) => <ImportRowCard row={item} />}
      ListEmptyComponent={
        section === 'columns' ? null : (
          <EmptyState icon={section === 'cars' ? 'vehicle' : 'success'} {...importStrings.emptySections[section]} />
        )
      }
    />
  );
}
