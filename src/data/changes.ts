import type { Settings } from '../domain/schemas/settings';
import {
  TABLE_NAMES,
  type AnyRecord,
  type RecordLists,
  type RecordTypes,
  type TableName,
} from '../domain/schemas/tables';

export interface RecordReference {
  tableName: TableName;
  id: string;
}

export interface RecordChange extends RecordReference {
  /** Null removes the record. */
  record: AnyRecord | null;
}

interface SettingsChange {
  settings: Partial<Settings>;
}

/** One step of a commit. Of two changes to one record or setting, the later one applies. */
export type Change = RecordChange | SettingsChange;

export function getReferenceKey({ tableName, id }: RecordReference): string {
  return `${tableName}/${id}`;
}

/** Inserts `record`, or replaces the record with its id. */
export function putRecord<Name extends TableName>(
  tableName: Name,
  record: RecordTypes[Name],
): RecordChange {
  return { tableName, id: record.id, record };
}

export function putRecords(recordLists: RecordLists): RecordChange[] {
  return TABLE_NAMES.flatMap((tableName) =>
    (recordLists[tableName] ?? []).map((record) => putRecord(tableName, record)),
  );
}

/** The commit also unlinks or removes the records that refer to this one; see relations.ts. */
export function removeRecord(tableName: TableName, id: string): RecordChange {
  return { tableName, id, record: null };
}

export function putSettings(settings: Partial<Settings>): Change {
  return { settings };
}
