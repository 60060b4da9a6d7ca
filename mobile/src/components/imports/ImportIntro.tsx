import { EmptyState, ListGroup, ListRow } from '@/components/ui';
import { importStrings } from '@/i18n/imports';

export function ImportIntro({ errorMessage }: { errorMessage: string | undefined }) {
  return (
    <>
      {errorMessage ? (
        <EmptyState icon="error" tone="danger" title={importStrings.unreadableTitle} message={errorMessage} />
      ) : (
        <EmptyState icon="import" title={importStrings.introTitle} message={importStrings.introMessage} />
      )}
      <ListGroup>
        <ListRow icon="spreadsheet" title={importStrings.formatsTitle} subtitle={importStrings.formatsDetail} />
        <ListRow icon="vehicle" title={importStrings.columnsTitle} subtitle={importStrings.columnsDetail} />
        <ListRow icon="hide" title={importStrings.privacyTitle} subtitle={importStrings.privacyDetail} />
      </ListGroup>
    </>
  );
}
