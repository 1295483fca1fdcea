import type { Settings } from '../../domain/schemas/settings';
import type { RecordTypes, TableName } from '../../domain/schemas/tables';

import type { Indexes } from './indexes';

/**
 * Rows load in this order, and each stage includes the earlier ones:
 * - `schedule`: settings, chairs, services, the appointments that are open or end today or later,
 *   and the desk files of those appointments;
 * - `deskFiles`: every desk file;
 * - `history`: every row.
 */
const LOAD_STAGES = ['none', 'schedule', 'deskFiles', 'history'] as const;

export type LoadStage = (typeof LOAD_STAGES)[number];

export type RecordMaps = { readonly [Name in TableName]: ReadonlyMap<string, RecordTypes[Name]> };

/**
 * The input of every query. Each change publishes a new `Records` object, so it can be a memo
 * dependency. Its maps and indexes are updated in place; the records in them are immutable.
 */
export interface Records extends RecordMaps {
  readonly indexes: Indexes;
  readonly settings: Settings;
  readonly loadStage: LoadStage;
  /** The number of stored rows and settings that failed validation. They remain on disk. */
  readonly invalidRowCount: number;
}

export function hasLoaded(records: Records, stage: LoadStage): boolean {
  return LOAD_STAGES.indexOf(records.loadStage) >= LOAD_STAGES.indexOf(stage);
}

/** Returns undefined for a null link, and for an id that has no loaded record. */
export function findRecord<Name extends TableName>(
  records: RecordMaps,
  tableName: Name,
  id: string | null | undefined,
): RecordTypes[Name] | undefined {
  return id ? records[tableName].get(id) : undefined;
}

export function requireRecord<Name extends TableName>(
  records: RecordMaps,
  tableName: Name,
  id: string,
): RecordTypes[Name] {
  const record = findRecord(records, tableName, id);
  if (!record) throw new Error(`No record with id "${id}" in table ${tableName}`);
  return record;
}
