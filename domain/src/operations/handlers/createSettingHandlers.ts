import type { z } from 'zod';
import type { Settings } from '../../model';
import { requireAdmin, requireRecord } from '../guards';
import { parseInput } from '../parseInput';
import { hasRecord, mergeFields, upsertRecord } from '../records';
import { RejectionError } from '../rejections';
import type { HandlerContext, Operation, StateChanges } from '../types';

export type SettingCollection = Exclude<keyof Settings, 'members'>;
export type SettingRecord<Collection extends SettingCollection> = Settings[Collection][number];
export type SettingFields<Collection extends SettingCollection> = Omit<
  SettingRecord<Collection>,
  'id' | 'workspaceId' | 'fieldUpdatedAt'
>;

interface SettingDefinition<Collection extends SettingCollection, T = SettingRecord<Collection>> {
  collection: Collection;
  schema: z.ZodObject;
  defaults?: Partial<T>;
  isDuplicate: (first: T, second: T) => boolean;
  /** Throws a `RejectionError` when the record may not be saved. */
  validate?: (context: HandlerContext, record: T) => void;
}

/** Creates the admin-only `set`, `update` and `delete` handlers of one settings collection. */
export function createSettingHandlers<Collection extends SettingCollection>({
  collection,
  schema,
  defaults,
  isDuplicate,
  validate,
}: SettingDefinition<Collection>) {
  type T = SettingRecord<Collection>;
  const fieldsSchema = schema.omit({ id: true, workspaceId: true, fieldUpdatedAt: true }).strict();
  const updateSchema = fieldsSchema.partial();
  const listRecords = (context: HandlerContext): T[] => context.settings[collection];

  function saveRecord(context: HandlerContext, record: T): { settings: Settings } {
    validate?.(context, record);
    const duplicate = listRecords(context).find((other) => other.id !== record.id && isDuplicate(other, record));
    if (duplicate)
      throw new RejectionError(
        'duplicate_setting',
        `${collection} already contains an equivalent record`,
        duplicate.id,
      );
    return { settings: { ...context.settings, [collection]: upsertRecord(listRecords(context), record) } };
  }

  return {
    set(context: HandlerContext, payload: Operation['payload']): StateChanges {
      requireAdmin(context);
      if (hasRecord(listRecords(context), context.recordId)) return {};
      const fields = parseInput(fieldsSchema, { ...defaults, ...payload });
      return saveRecord(context, {
        ...fields,
        id: context.recordId,
        workspaceId: context.workspace.id,
        fieldUpdatedAt: {},
      } as T);
    },

    update(context: HandlerContext, payload: unknown): { settings: Settings } {
      requireAdmin(context);
      const record = requireRecord(listRecords(context), context.recordId, `${collection} id`);
      return saveRecord(
        context,
        mergeFields(record, parseInput(updateSchema, payload) as Partial<T>, context.timestamp),
      );
    },

    delete(context: HandlerContext): { settings: Settings } {
      requireAdmin(context);
      const remainingRecords = listRecords(context).filter((record) => record.id !== context.recordId);
      return { settings: { ...context.settings, [collection]: remainingRecords } };
    },
  };
}
