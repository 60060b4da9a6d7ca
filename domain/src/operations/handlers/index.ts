import type { HandlerContext, Operation, StateChanges } from '../types';
import { insertClockEntry, updateClockEntry } from './clockEntries';
import { addComment } from './comments';
import { discardDamageDraft, reportDamage, updateDamage } from './damageItems';
import { releaseHold, startHold, updateHold } from './holds';
import { insertJob } from './jobCreation';
import { updateJob } from './jobUpdate';
import { returnKeys, takeKeys } from './keys';
import { updateMember } from './members';
import { recordParking } from './parkingFixes';
import { priceEntryHandlers, repairTypeHandlers, routingRuleHandlers } from './priceSettings';
import { jobTemplateHandlers, prepPlanHandlers, processHandlers } from './processSettings';
import { siteHandlers } from './siteSettings';
import { startTimer, updateTimeEntry } from './timeEntries';
import { assignProcess, unassignProcess, updateAssignment } from './vehicleProcesses';
import { checkInVehicle, markVehicleComplete, moveVehicleToArchive, restoreVehicle, updateVehicle } from './vehicles';
import { updateWorkspace } from './workspace';

type Handler = (context: HandlerContext, payload: Operation['payload']) => StateChanges;

/** Every write that a phone can make, by path pattern and `op`. */
export const HANDLERS = new Map<string, Partial<Record<Operation['op'], Handler>>>([
  ['vehicles/{id}', { set: checkInVehicle, update: updateVehicle }],
  ['vehicles/{id}/completion', { set: markVehicleComplete }],
  ['vehicles/{id}/archive', { set: moveVehicleToArchive, delete: restoreVehicle }],
  ['vehicles/{id}/keys', { set: takeKeys, delete: returnKeys }],
  ['vehicles/{id}/processes/{id}', { set: assignProcess, update: updateAssignment, delete: unassignProcess }],
  ['vehicles/{id}/jobs/{id}', { set: insertJob, update: updateJob }],
  ['vehicles/{id}/time-entries/{id}', { set: startTimer, update: updateTimeEntry }],
  ['vehicles/{id}/damage-items/{id}', { set: reportDamage, update: updateDamage, delete: discardDamageDraft }],
  ['vehicles/{id}/parking-fixes/{id}', { set: recordParking }],
  ['vehicles/{id}/holds/{id}', { set: startHold, update: updateHold, delete: releaseHold }],
  ['vehicles/{id}/comments/{id}', { set: addComment }],
  ['clock-entries/{id}', { set: insertClockEntry, update: updateClockEntry }],
  ['workspace', { update: updateWorkspace }],
  ['members/{id}', { update: updateMember }],
  ['sites/{id}', siteHandlers],
  ['processes/{id}', processHandlers],
  ['job-templates/{id}', jobTemplateHandlers],
  ['repair-types/{id}', repairTypeHandlers],
  ['routing-rules/{id}', routingRuleHandlers],
  ['price-entries/{id}', priceEntryHandlers],
  ['prep-plans/{id}', prepPlanHandlers],
]);
