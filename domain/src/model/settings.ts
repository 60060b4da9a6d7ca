import { z } from 'zod';
import {
  fieldTimestampsSchema,
  idListSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  minutesSchema,
  nameSchema,
  panelCountSchema,
  penceSchema,
  timestampSchema,
} from './fields';
import { severitySchema } from './damage';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-GB', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const workspaceSchema = z.object({
  id: idSchema,
  name: nameSchema,
  createdAt: timestampSchema,
  trialEndsAt: timestampSchema,
  status: z.enum(['trial', 'active', 'expired']),
  timeZone: nameSchema.refine(isTimeZone, 'must be an IANA time zone'),
  targetDays: z.int().min(1).max(365),
  autoArchiveDays: z.int().min(1).max(3650),
  defaultPrepPlanId: idSchema.nullable(),
  isSetupDismissed: z.boolean(),
  fieldUpdatedAt: fieldTimestampsSchema,
});

const settingFields = { id: idSchema, workspaceId: idSchema, fieldUpdatedAt: fieldTimestampsSchema };

export const siteSchema = z.object({
  ...settingFields,
  name: nameSchema,
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
});

const roleSchema = z.enum(['admin', 'manager', 'process_user']);

export const memberSchema = z.object({
  uid: idSchema,
  workspaceId: idSchema,
  /** Null for a deleted account, and for colleagues in a process user's pull. */
  email: z.string().nullable(),
  displayName: nameSchema,
  role: roleSchema,
  siteIds: idListSchema,
  processIds: idListSchema,
  active: z.boolean(),
  fieldUpdatedAt: fieldTimestampsSchema,
});

export const processSchema = z.object({
  ...settingFields,
  name: nameSchema,
  colour: z.string().regex(/^#[0-9a-fA-F]{6}$/),
  order: z.int().min(0).max(10_000),
  requiresApproval: z.boolean(),
  waitsForEarlierProcesses: z.boolean(),
  archived: z.boolean(),
});

export const jobTemplateSchema = z.object({
  ...settingFields,
  processId: idSchema,
  title: nameSchema,
  amountPence: penceSchema,
  labourMinutes: minutesSchema,
  asksTestResult: z.boolean(),
});

export const repairTypeSchema = z.object({ ...settingFields, name: nameSchema });

export const routingRuleSchema = z.object({ ...settingFields, repairType: nameSchema, processId: idSchema });

export const priceEntrySchema = z.object({
  ...settingFields,
  repairType: nameSchema,
  severity: severitySchema,
  panelCount: panelCountSchema,
  amountPence: penceSchema,
  labourMinutes: minutesSchema,
  isExample: z.boolean(),
});

export const prepPlanSchema = z.object({ ...settingFields, name: nameSchema, processIds: idListSchema });

export const settingsSchema = z.object({
  sites: z.array(siteSchema),
  members: z.array(memberSchema),
  processes: z.array(processSchema),
  jobTemplates: z.array(jobTemplateSchema),
  repairTypes: z.array(repairTypeSchema),
  routingRules: z.array(routingRuleSchema),
  priceEntries: z.array(priceEntrySchema),
  prepPlans: z.array(prepPlanSchema),
});

export type Workspace = z.infer<typeof workspaceSchema>;
export type Site = z.infer<typeof siteSchema>;
export type Role = z.infer<typeof roleSchema>;
export type Member = z.infer<typeof memberSchema>;
export type Process = z.infer<typeof processSchema>;
export type JobTemplate = z.infer<typeof jobTemplateSchema>;
export type RepairType = z.infer<typeof repairTypeSchema>;
export type RoutingRule = z.infer<typeof routingRuleSchema>;
export type PriceEntry = z.infer<typeof priceEntrySchema>;
export type PrepPlan = z.infer<typeof prepPlanSchema>;
export type Settings = z.infer<typeof settingsSchema>;
