import { listAvailableProcesses } from '@prepline/domain';
import { IconTile, ListGroup, ListRow, Sheet } from '@/components/ui';
import { useSettings } from '@/hooks/useWorkspaceState';
import { standardJobStrings } from '@/i18n/workflow';
import { listStandardJobs } from '@/lib/settings/listStandardJobs';
import { openSheet } from '@/stores/sheetStore';
import { StandardJobRow } from './StandardJobRow';

function StandardPricesSheet() {
  const settings = useSettings();
  return (
    <Sheet title={standardJobStrings.title}>
      {listAvailableProcesses(settings).map((process) => (
        <ListGroup key={process.id} title={process.name}>
          {listStandardJobs(settings, process.id).map((template) => (
            <StandardJobRow key={template.id} process={process} template={template} />
          ))}
        </ListGroup>
      ))}
    </Sheet>
  );
}

/** Standard jobs belong to processes, but an admin who is setting prices expects to find theirs too. */
export function StandardPricesLink() {
  const settings = useSettings();
  if (listAvailableProcesses(settings).every(({ id }) => listStandardJobs(settings, id).length === 0)) return null;
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="jobs" />}
        title={standardJobStrings.title}
        subtitle={standardJobStrings.pricesDescription}
        onPress={() => openSheet(<StandardPricesSheet />)}
      />
    </ListGroup>
  );
}
