import type { Process } from '@prepline/domain';
import { ListGroup, ListRow } from '@/components/ui';
import { useIsReadOnly } from '@/hooks/useNow';
import { useSettings } from '@/hooks/useWorkspaceState';
import { standardJobStrings } from '@/i18n/workflow';
import { listStandardJobs } from '@/lib/settings/listStandardJobs';
import { openSheet } from '@/stores/sheetStore';
import { StandardJobRow } from './StandardJobRow';
import { StandardJobSheet } from './StandardJobSheet';

export function StandardJobList({ process }: { process: Process }) {
  const isReadOnly = useIsReadOnly();
  const templates = listStandardJobs(useSettings(), process.id);

  return (
    <ListGroup title={standardJobStrings.title}>
      {templates.map((template) => (
        <StandardJobRow key={template.id} process={process} template={template} />
      ))}
      {!isReadOnly && (
        <ListRow
          icon="add"
          tone="action"
          title={standardJobStrings.add}
          subtitle={standardJobStrings.addDescription}
          trailing={null}
          onPress={() => openSheet(<StandardJobSheet process={process} />)}
        />
      )}
    </ListGroup>
  );
}
