import { router } from 'expo-router';
import { AppText, Card } from '@/components/ui';
import { useSettings, useWorkspace } from '@/hooks/useWorkspaceState';
import { archiveStrings } from '@/i18n/archive';
import { getSiteName } from '@/lib/settingNames';
import { joinDetails } from '@/lib/text';
import { formatTimestampDate } from '@/lib/time';
import type { ApiSchemas } from '@/types/api';
import { VehicleIdentity } from './VehicleIdentity';

export function ArchivedVehicleCard({ vehicle }: { vehicle: ApiSchemas['ArchivedVehicleSummary'] }) {
  const siteName = getSiteName(useSettings(), vehicle.siteId);
  const archiveDate = formatTimestampDate(vehicle.archivedAt, useWorkspace().timeZone);
  return (
    <Card onPress={() => router.navigate(`/archive/${vehicle.id}`)}>
      <VehicleIdentity vehicle={vehicle} />
      <AppText variant="caption" tone="secondary" numberOfLines={2}>
        {joinDetails(archiveStrings.formatArchivedOn(archiveDate), siteName, vehicle.stockNo)}
      </AppText>
    </Card>
  );
}
