import { findProcess, type Process } from '@prepline/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { UnavailableScreen } from '@/components/shell/UnavailableScreen';
import { useSettings } from '@/hooks/useWorkspaceState';
import { processSettingStrings } from '@/i18n/workflow';

/** Supplies the unarchived process of the route's `processId`. */
export function ProcessGate({ children }: { children: (process: Process) => ReactNode }) {
  const process = findProcess(useSettings(), useLocalSearchParams<{ processId: string }>().processId);
  if (process && !process.archived) return children(process);
  return (
    <UnavailableScreen
      icon="process"
      title={processSettingStrings.missingTitle}
      message={processSettingStrings.missingMessage}
    />
  );
}
