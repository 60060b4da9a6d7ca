import { listAvailableProcesses, type Process } from '@prepline/domain';
import { useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Sortable, { type SortableGridProps } from 'react-native-sortables';
import { Button, Column, IconButton, SectionHeader } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useIsReadOnly } from '@/hooks/useNow';
import { useRepeatGuard } from '@/hooks/useRepeatGuard';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useSettings } from '@/hooks/useWorkspaceState';
import { commonStrings } from '@/i18n/common';
import { processSettingStrings } from '@/i18n/workflow';
import { moveProcess } from '@/lib/settings/workflowActions';
import { ProcessOrderRow } from './ProcessOrderRow';

/** Reorders by drag, or by buttons for a screen reader or a glove. */
export function ProcessOrderList({ scrollableRef }: Pick<SortableGridProps<Process>, 'scrollableRef'>) {
  const settings = useSettings();
  const isReadOnly = useIsReadOnly();
  const submitAction = useSubmitAction();
  const [hasMoveButtons, setHasMoveButtons] = useState(false);
  const processes = useMemo(() => listAvailableProcesses(settings), [settings]);
  // After a move another row is under the finger, and a double tap would move that one back.
  const isInert = useRepeatGuard(processes.map(({ id }) => id).join());

  async function submitMove(fromIndex: number, toIndex: number): Promise<void> {
    const process = processes[fromIndex];
    if (!process || fromIndex === toIndex) return;
    if (await submitAction(moveProcess(processes, fromIndex, toIndex)))
      AccessibilityInfo.announceForAccessibility(
        processSettingStrings.formatPosition(process.name, toIndex + 1, processes.length),
      );
  }

  function renderMoveButtons({ name }: Process, index: number) {
    return (
      <>
        <IconButton
          isPlain
          icon="arrowUp"
          tone="action"
          label={processSettingStrings.formatMoveUp(name)}
          isDisabled={index === 0}
          onPress={() => isInert || submitMove(index, index - 1)}
        />
        <IconButton
          isPlain
          icon="arrowDown"
          tone="action"
          label={processSettingStrings.formatMoveDown(name)}
          isDisabled={index === processes.length - 1}
          onPress={() => isInert || submitMove(index, index + 1)}
        />
      </>
    );
  }

  const modeButton = (
    <Button
      variant="text"
      icon={hasMoveButtons ? 'check' : 'sort'}
      label={hasMoveButtons ? commonStrings.done : processSettingStrings.showMoveButtons}
      onPress={() => setHasMoveButtons(!hasMoveButtons)}
    />
  );

  return (
    <Column gap="xs">
      <SectionHeader title={processSettingStrings.inUse} trailing={!isReadOnly && modeButton} />
      <Sortable.Grid
        customHandle
        data={processes}
        rowGap={SPACING.sm}
        overDrag="vertical"
        activeItemScale={1.02}
        dragActivationDelay={0}
        sortEnabled={!isReadOnly}
        scrollableRef={scrollableRef}
        onDragEnd={({ fromIndex, toIndex }) => void submitMove(fromIndex, toIndex)}
        renderItem={({ item, index }) => (
          <ProcessOrderRow process={item} moveButtons={hasMoveButtons && renderMoveButtons(item, index)} />
        )}
      />
    </Column>
  );
}
