import { actions, findArchiveBlockers, type ArchiveBlockers, type Process } from '@prepline/domain';
import { router } from 'expo-router';
import { navigateBack } from '@/components/shell/BackHeader';
import { AppText, ConfirmSheet, ListGroup, ListRow, Sheet } from '@/components/ui';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useSettings, useVehicles } from '@/hooks/useWorkspaceState';
import { processArchiveStrings } from '@/i18n/workflow';
import { capitaliseFirst } from '@/lib/text';
import { closeSheet } from '@/stores/sheetStore';
import { showToast } from '@/stores/showToast';

function closeAndNavigate(path: string): void {
  closeSheet();
  router.navigate(path);
}

function BlockerList({ process, blockers }: { process: Process; blockers: ArchiveBlockers }) {
  const { isLastProcess, openJobCount, routedRepairTypes } = blockers;
  if (isLastProcess) return <AppText tone="secondary">{processArchiveStrings.lastProcessMessage}</AppText>;
  return (
    <>
      <AppText tone="secondary">{processArchiveStrings.blockedMessage}</AppText>
      <ListGroup>
        {openJobCount > 0 && (
          <ListRow
            icon="jobs"
            title={processArchiveStrings.formatOpenJobs(openJobCount)}
            subtitle={processArchiveStrings.openJobsDescription}
            onPress={() => closeAndNavigate(`/processes/${process.id}`)}
          />
        )}
        {routedRepairTypes.length > 0 && (
          <ListRow
            icon="routing"
            title={processArchiveStrings.formatRoutedRepairTypes(routedRepairTypes.length)}
            subtitle={routedRepairTypes.map(capitaliseFirst).sort().join(', ')}
            onPress={() => closeAndNavigate('/settings/repair-types')}
          />
        )}
      </ListGroup>
    </>
  );
}

export function ArchiveProcessSheet({ process }: { process: Process }) {
  const submitAction = useSubmitAction();
  const blockers = findArchiveBlockers(useSettings(), useVehicles().values(), process.id);

  async function archiveProcess(): Promise<void> {
    // Leaving first keeps the screen from showing its own process as unavailable.
    navigateBack();
    if (await submitAction(actions.updateSetting('processes', process.id, { archived: true })))
      showToast({ message: processArchiveStrings.formatArchived(process.name) });
  }

  if (blockers) {
    return (
      <Sheet title={processArchiveStrings.formatBlockedTitle(process.name)}>
        <BlockerList process={process} blockers={blockers} />
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      isDestructive
      title={processArchiveStrings.formatConfirmTitle(process.name)}
      message={processArchiveStrings.confirmMessage}
      confirmLabel={processArchiveStrings.archive}
      onConfirm={archiveProcess}
    />
  );
}
