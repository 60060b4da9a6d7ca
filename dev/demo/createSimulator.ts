import { randomUUID } from 'node:crypto';
import { applyOperations, createOperations, type Action, type WorkspaceState } from '@prepline/domain';

export type Simulator = ReturnType<typeof createSimulator>;

/** Applies actions through the real rules at any point in time, with a seeded random source. */
export function createSimulator(initialState: WorkspaceState) {
  let state = initialState;
  let seed = 20_270_109;

  function getRandom(): number {
    seed = (seed * 48_271) % 2_147_483_647;
    return seed / 2_147_483_647;
  }

  function getRandomInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(getRandom() * (maximum - minimum + 1));
  }

  return {
    getRandom,
    getRandomInteger,
    pickRandom: <T>(items: ArrayLike<T>): T => items[getRandomInteger(0, items.length - 1)]!,
    getState: () => state,
    getVehicle: (vehicleId: string) => state.vehicles.get(vehicleId)!,
    listActiveVehicles: () => [...state.vehicles.values()].filter((vehicle) => vehicle.status !== 'archived'),
    getProcessId: (name: string) => state.settings.processes.find((process) => process.name === name)!.id,
    getUid: (email: string) => state.settings.members.find((member) => member.email === email)!.uid,

    performActions(uid: string, now: string, ...actions: Action[]): void {
      for (const action of actions) {
        const result = applyOperations(state, createOperations(action, { state, uid, now, createId: randomUUID }), {
          uid,
          now,
        });
        const rejection = result.outcomes.find((outcome) => !outcome.ok);
        if (rejection) throw new Error(`demo action was rejected at ${now}: ${rejection.message}`);
        state = result.state;
      }
    },
  };
}
