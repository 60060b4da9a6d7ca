import { isManager, type Member, type WorkspaceState } from '@prepline/domain';
import { useStore } from 'zustand';
import type { ReplicaState } from '@/services/sync/openReplica';
import { useMemberServices } from './useServices';

export function useReplicaState<T>(select: (state: ReplicaState) => T): T {
  return useStore(useMemberServices().replica.store, select);
}

/** Re-renders when the selected value changes identity, so `select` must not create objects. */
export function useWorkspaceState<T>(select: (state: WorkspaceState) => T): T {
  return useReplicaState(({ view }) => {
    if (!view) throw new Error('useWorkspaceState requires the first pulled page');
    return select(view);
  });
}

export function useWorkspace() {
  return useWorkspaceState((state) => state.workspace);
}

export function useSettings() {
  return useWorkspaceState((state) => state.settings);
}

export function useVehicles() {
  return useWorkspaceState((state) => state.vehicles);
}

export function useVehicle(vehicleId: string) {
  return useWorkspaceState((state) => state.vehicles.get(vehicleId));
}

/** The signed-in member. */
export function useMember(): Member {
  const { uid } = useMemberServices().identity;
  const member = useSettings().members.find((candidate) => candidate.uid === uid);
  if (!member) throw new Error(`settings.members does not contain uid ${uid}`);
  return member;
}

export function useIsManager(): boolean {
  return isManager(useMember());
}
