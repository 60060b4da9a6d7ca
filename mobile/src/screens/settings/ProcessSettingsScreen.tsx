import { actions, type Process, type SettingFields } from '@prepline/domain';
import { WorkspaceFieldset } from '@/components/forms/WorkspaceFieldset';
import { RoleGate } from '@/components/shell/RoleGate';
import { StackScreen } from '@/components/shell/StackScreen';
import { ColourDot, ListGroup, ListRow, SwitchRow } from '@/components/ui';
import { ArchiveProcessSheet } from '@/components/workflow/ArchiveProcessSheet';
import { ProcessGate } from '@/components/workflow/ProcessGate';
import { ProcessSheet } from '@/components/workflow/ProcessSheet';
import { StandardJobList } from '@/components/workflow/StandardJobList';
import { useIsReadOnly } from '@/hooks/useNow';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { processArchiveStrings, processSettingStrings } from '@/i18n/workflow';
import { openSheet } from '@/stores/sheetStore';

function ProcessSettings({ process }: { process: Process }) {
  const isReadOnly = useIsReadOnly();
  const submitAction = useSubmitAction();
  const updateProcess = (fields: Partial<SettingFields<'processes'>>) =>
    submitAction(actions.updateSetting('processes', process.id, fields));

  return (
    <StackScreen title={process.name}>
      <ListGroup>
        <ListRow
          title={processSettingStrings.edit}
          subtitle={process.name}
          leading={<ColourDot colour={process.colour} size={22} />}
          onPress={() => openSheet(<ProcessSheet process={process} />)}
        />
      </ListGroup>
      <WorkspaceFieldset>
        <ListGroup title={processSettingStrings.rules}>
          <SwitchRow
            title={processSettingStrings.requiresApproval}
            subtitle={processSettingStrings.requiresApprovalDescription}
            isOn={process.requiresApproval}
            onChange={(requiresApproval) => updateProcess({ requiresApproval })}
          />
          <SwitchRow
            title={processSettingStrings.waits}
            subtitle={processSettingStrings.waitsDescription}
            isOn={process.waitsForEarlierProcesses}
            onChange={(waitsForEarlierProcesses) => updateProcess({ waitsForEarlierProcesses })}
          />
        </ListGroup>
      </WorkspaceFieldset>
      <StandardJobList process={process} />
      {!isReadOnly && (
        <ListGroup>
          <ListRow
            icon="archive"
            tone="danger"
            title={processArchiveStrings.archive}
            subtitle={processArchiveStrings.archiveDescription}
            trailing={null}
            onPress={() => openSheet(<ArchiveProcessSheet process={process} />)}
          />
        </ListGroup>
      )}
    </StackScreen>
  );
}

export function ProcessSettingsScreen() {
  return (
    <RoleGate minimumRole="admin">
      <ProcessGate>{(process) => <ProcessSettings process={process} />}</ProcessGate>
    </RoleGate>
  );
}
