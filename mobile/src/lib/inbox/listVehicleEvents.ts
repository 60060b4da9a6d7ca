import type { Vehicle } from '@prepline/domain';
import { MANAGER_RULES } from './managerRules';
import { managesSite } from './managesSite';
import { MEMBER_RULES } from './memberRules';
import type { InboxContext, InboxEvent } from './types';

const ALL_RULES = [...MEMBER_RULES, ...MANAGER_RULES];

export function listVehicleEvents(vehicle: Vehicle, context: InboxContext): InboxEvent[] {
  const { siteId, registration, status } = vehicle;
  if (status === 'archived') return [];
  const rules = managesSite(context.member, siteId) ? ALL_RULES : MEMBER_RULES;
  return rules.flatMap((listEvents) => listEvents(vehicle, context)).map((event) => ({ ...event, registration }));
}
