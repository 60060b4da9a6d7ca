import { router } from 'expo-router';
import { useState } from 'react';
import { WorkspaceFieldset } from '@/components/forms/WorkspaceFieldset';
import { RoleGate } from '@/components/shell/RoleGate';
import { Banner } from '@/components/ui';
import { CheckInForm } from '@/components/vehicles/CheckInForm';
import { useSiteFilter } from '@/hooks/useSiteFilter';
import { useSettings, useWorkspace } from '@/hooks/useWorkspaceState';
import type { CheckInResult } from '@/hooks/vehicles/useCheckInForm';
import { checkInStrings } from '@/i18n/vehicles';
import { getDefaultSiteId } from '@/lib/settingNames';
import { formatRegistration } from '@/lib/vehicles/vehicleText';

export function CheckInScreen() {
  const siteId = getDefaultSiteId(useSettings(), useSiteFilter().siteIds);
  const prepPlanId = useWorkspace().defaultPrepPlanId;
  const [results, setResults] = useState<CheckInResult[]>([]);
  const previousResult = results.at(-1);

  function handleCheckedIn(result: CheckInResult): void {
    if (result.shouldAddAnother) setResults([...results, result]);
    else router.replace(`/vehicles/${result.vehicleId}`);
  }

  const notice = previousResult && (
    <Banner
      tone="success"
      message={checkInStrings.formatCheckedIn(formatRegistration(previousResult.registration))}
      detail={checkInStrings.formatBatchCount(results.length)}
      onPress={() => router.navigate(`/vehicles/${previousResult.vehicleId}`)}
    />
  );

  return (
    <RoleGate minimumRole="manager">
      <WorkspaceFieldset>
        {/* The key remounts the form, so that a vehicle inherits only `defaults` from the previous one. */}
        <CheckInForm
          key={results.length}
          defaults={previousResult ?? { siteId, prepPlanId }}
          notice={notice}
          onCheckedIn={handleCheckedIn}
        />
      </WorkspaceFieldset>
    </RoleGate>
  );
}
