import { Button, ColourDot, ListGroup, ListRow } from '@/components/ui';
import { useIsReadOnly } from '@/hooks/useNow';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useSettings } from '@/hooks/useWorkspaceState';
import { processArchiveStrings } from '@/i18n/workflow';
import { sortByName } from '@/lib/settingNames';
import { restoreProcess } from '@/lib/settings/workflowActions';

export function ArchivedProcessList() {
  const isReadOnly = useIsReadOnly();
  const submitAction = useSubmitAction();
  const processes = sortByName(useSettings().processes.filter(({ archived }) => archived));

  return (
    <ListGroup title={processArchiveStrings.archived}>
      {processes.map(({ id, name, colour }) => (
        <ListRow
          key={id}
          title={name}
          tone="secondary"
          leading={<ColourDot colour={colour} size={14} />}
          trailing={
            !isReadOnly && (
              <Button
                variant="text"
                label={processArchiveStrings.restore}
                accessibilityLabel={processArchiveStrings.formatRestore(name)}
                onPress={() => submitAction(restoreProcess(id))}
              />
            )
          }
        />
      ))}
    </ListGroup>
  );
}
