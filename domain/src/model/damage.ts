import { z } from 'zod';
import {
  fieldTimestampsSchema,
  idListSchema,
  idSchema,
  optionalNameSchema,
  optionalNoteSchema,
  panelCountSchema,
  timestampSchema,
} from './fields';

export const MAX_PHOTOS_PER_ITEM = 10;

export const severitySchema = z.enum(['minor', 'moderate', 'major']);

export const damageTypeSchema = z.enum([
  'scratch',
  'scuff',
  'dent',
  'chip',
  'crack',
  'kerb_damage',
  'rust',
  'paint_damage',
  'broken',
  'missing',
  'worn',
  'puncture',
  'tear',
  'burn',
  'stain',
  'other',
]);

export const VEHICLE_SIDES = ['nearside', 'offside'] as const;

export const SIDE_PARTS = [
  'front_wing',
  'front_door',
  'rear_door',
  'rear_quarter',
  'sill',
  'mirror',
  'headlight',
  'rear_light',
  'front_window',
  'rear_window',
  'front_wheel',
  'rear_wheel',
  'front_tyre',
  'rear_tyre',
  'front_seat',
] as const;

export const CENTRE_AREAS = [
  'front_bumper',
  'grille',
  'bonnet',
  'windscreen',
  'roof',
  'rear_screen',
  'tailgate',
  'rear_bumper',
  'dashboard',
  'steering_wheel',
  'rear_seats',
  'carpet',
  'headlining',
  'boot_interior',
  'interior',
] as const;

export const damageAreaSchema = z.enum([
  ...CENTRE_AREAS,
  ...VEHICLE_SIDES.flatMap((side) => SIDE_PARTS.map((part) => `${side}_${part}` as const)),
]);

export const classifiedDamageSchema = z.object({
  area: damageAreaSchema,
  damageType: damageTypeSchema,
  severity: severitySchema,
  repairType: z.string(),
  /** True when the note stated no severity, so the user should check it. */
  isSeverityAssumed: z.boolean(),
});

const damageSuggestionSchema = classifiedDamageSchema.extend({ id: idSchema });

/** A draft until `confirmedAt` is set; confirming creates the job that shares its id. */
export const damageItemSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  area: damageAreaSchema.nullable(),
  damageType: damageTypeSchema.nullable(),
  severity: severitySchema.nullable(),
  repairType: optionalNameSchema,
  panelCount: panelCountSchema,
  transcript: optionalNoteSchema,
  /** The photos, plus at most one recording. */
  mediaIds: idListSchema.max(MAX_PHOTOS_PER_ITEM + 1),
  source: z.enum(['photo', 'voice', 'video', 'manual']),
  aiStatus: z.enum(['queued', 'processing', 'done', 'failed']),
  /** Classified when the transcription finishes, and not updated by later edits of `transcript`. */
  suggestions: z.array(damageSuggestionSchema),
  createdAt: timestampSchema,
  createdBy: idSchema,
  confirmedAt: timestampSchema.nullable(),
  discardedAt: timestampSchema.nullable(),
  fieldUpdatedAt: fieldTimestampsSchema,
});

export const mediaKindSchema = z.enum(['photo', 'audio', 'video']);

const MEGABYTE = 1024 * 1024;
export const MAX_MEDIA_BYTES = { photo: 15 * MEGABYTE, audio: 10 * MEGABYTE, video: 300 * MEGABYTE };

export const mediaSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  kind: mediaKindSchema,
  storageKey: z.string(),
  contentType: z.string(),
  uploaded: z.boolean(),
  sizeBytes: z.int(),
  createdAt: timestampSchema,
});

export type Severity = z.infer<typeof severitySchema>;
export type DamageType = z.infer<typeof damageTypeSchema>;
export type DamageArea = z.infer<typeof damageAreaSchema>;
export type ClassifiedDamage = z.infer<typeof classifiedDamageSchema>;
export type DamageSuggestion = z.infer<typeof damageSuggestionSchema>;
export type DamageItem = z.infer<typeof damageItemSchema>;
export type MediaKind = z.infer<typeof mediaKindSchema>;
export type Media = z.infer<typeof mediaSchema>;
