import type { Vehicle } from '@prepline/domain';
import { useMemo } from 'react';
import { View } from 'react-native';
import { AppText, Banner, Button, Column } from '@/components/ui';
import { useToday } from '@/hooks/useNow';
import { useVehicleActivity } from '@/hooks/vehicles/useVehicleActivity';
import { useVehiclePermissions } from '@/hooks/vehicles/useVehiclePermissions';
import { useSettings, useWorkspace } from '@/hooks/useWorkspaceState';
import { activityStrings } from '@/i18n/activity';
import { commonStrings } from '@/i18n/common';
import { describeErrorCode } from '@/i18n/errors';
import { listActivityEntries } from '@/lib/activity/activityEntries';
import { formatActivityDay, groupEventsByDay } from '@/lib/activity/activityText';
import { getErrorCode } from '@/services/api/ApiError';
import { ActivityRow } from './ActivityRow';
import { CommentComposer } from './CommentComposer';

export function VehicleActivityTab({ vehicle }: { vehicle: Vehicle }) {
  const settings = useSettings();
  const { timeZone } = useWorkspace();
  const today = useToday();
  const { canWrite } = useVehiclePermissions(vehicle);
  const { events, error, isFetching, hasEarlier, loadEarlier } = useVehicleActivity(vehicle);
  const days = useMemo(() => groupEventsByDay(listActivityEntries(events), timeZone), [events, timeZone]);

  return (
    <Column gap="lg">
      {canWrite && <CommentComposer vehicle={vehicle} />}
      {days.map((day) => (
        <Column key={day.key} gap="sm">
          <AppText variant="captionStrong" tone="secondary" role="heading">
            {formatActivityDay(day.date, today)}
          </AppText>
          <View>
            {day.events.map((entry) => (
              <ActivityRow
                key={entry.id}
                entry={entry}
                jobs={vehicle.jobs}
                settings={settings}
                timeZone={timeZone}
                isLast={entry === day.events.at(-1)}
              />
            ))}
          </View>
        </Column>
      ))}
      {error && (
        <Banner
          tone="warning"
          message={activityStrings.earlierFailed}
          detail={describeErrorCode(getErrorCode(error))}
        />
      )}
      {hasEarlier && (
        <Button
          label={error ? commonStrings.retry : activityStrings.showEarlier}
          variant="secondary"
          size="standard"
          isLoading={isFetching}
          onPress={loadEarlier}
        />
      )}
    </Column>
  );
}
