import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { RejectionToasts } from '@/components/sync/RejectionToasts';
import { SheetHost } from '@/components/ui';
import { useRecordLastEmail } from '@/hooks/account/useLastEmail';
import { useMediaLifecycle } from '@/hooks/sync/useMediaLifecycle';
import { CalendarContext, useCalendarValue } from '@/hooks/useNow';
import { useMemberServices, useSession } from '@/hooks/useServices';
import { useStackOptions } from '@/hooks/useStackOptions';
import { useReplicaState } from '@/hooks/useWorkspaceState';
import { useVehicleIndexValue, VehicleIndexContext } from '@/hooks/vehicles/useVehicleIndex';
import { MemberServicesContext } from '@/stores/servicesContext';
import { FirstSyncScreen } from './FirstSyncScreen';

/** For data that is read online only. Requests are always attempted: the reported network state is unreliable. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
  });
}

function DerivedStateProvider({ children }: { children: ReactNode }) {
  useRecordLastEmail();
  return (
    <CalendarContext value={useCalendarValue()}>
      <VehicleIndexContext value={useVehicleIndexValue()}>{children}</VehicleIndexContext>
    </CalendarContext>
  );
}

function MemberStack() {
  const { startForegroundWork } = useMemberServices();
  const [queryClient] = useState(createQueryClient);
  const hasWorkspace = useReplicaState((state) => state.view !== null);
  const screenOptions = useStackOptions();
  useEffect(() => startForegroundWork(), [startForegroundWork]);
  useMediaLifecycle(hasWorkspace);

  if (!hasWorkspace) return <FirstSyncScreen />;
  return (
    <QueryClientProvider client={queryClient}>
      <DerivedStateProvider>
        <SheetHost>
          <Stack screenOptions={screenOptions} />
        </SheetHost>
      </DerivedStateProvider>
    </QueryClientProvider>
  );
}

export function MemberLayout() {
  const session = useSession();
  if (session.status !== 'signed_in') return null;
  return (
    <MemberServicesContext value={session.memberServices}>
      <RejectionToasts />
      <MemberStack />
    </MemberServicesContext>
  );
}
