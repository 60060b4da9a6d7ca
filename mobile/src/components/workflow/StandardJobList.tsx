import type { Process } from '@prepline/domain';
import { ListGroup, ListRow } from '@/components/ui';
import { useIsReadOnly } from '@/hooks/useNow';
import { useSettings } from '@/hooks/useWorkspaceState';
import { standardJobStrings } from '@/i18n/workflow';
import { formatPence } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { formatMinutes } from '@/lib/time';
import { openSheet } from '@/stores/sheetStore';
import { StandardJobSheet } from './StandardJobSheet';

export function StandardJobList({ process }: { process: Process }) {
  const isReadOnly = useIsReadOnly();
  const templates = useSettings()
    .jobTemplates.filter(({ processId }) => processId === process.id)
    .sort((first, second) => first.title.localeCompare(second.title));

  return (
    <ListGroup title={standardJobStrings.title}>
      {templates.map((template) => (
        <ListRow
          key={template.id}
          title={template.title}
          subtitle={joinDetails(
            template.labourMinutes > 0 && formatMinutes(template.labourMinutes),
            template.asksTestResult && standardJobStrings.asksTestResult,
          )}
          value={formatPence(template.amountPence)}
          onPress={() => openSheet(<StandardJobSheet process={process} template={template} />)}
        />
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
