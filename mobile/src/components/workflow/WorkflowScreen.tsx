import type { ComponentProps, ReactElement } from 'react';
import { RoleGate } from '@/components/shell/RoleGate';
import { StackScreen } from '@/components/shell/StackScreen';
import { Button } from '@/components/ui';
import { useIsReadOnly } from '@/hooks/useNow';
import { openSheet } from '@/stores/sheetStore';

interface WorkflowScreenProps extends Omit<ComponentProps<typeof StackScreen>, 'footer'> {
  addLabel: string;
  addSheet: ReactElement;
}

/** The frame of an admin's list of settings, whose main action adds a record. */
export function WorkflowScreen({ addLabel, addSheet, ...screenProps }: WorkflowScreenProps) {
  const isReadOnly = useIsReadOnly();
  return (
    <RoleGate minimumRole="admin">
      <StackScreen
        {...screenProps}
        footer={!isReadOnly && <Button icon="add" label={addLabel} onPress={() => openSheet(addSheet)} />}
      />
    </RoleGate>
  );
}
