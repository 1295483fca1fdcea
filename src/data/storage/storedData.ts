import { keys, mapValues } from 'remeda';
import * as v from 'valibot';

import { settingsSchema, type SettingName, type Settings } from '../../domain/schemas/settings';
import { TABLE_SCHEMAS, type AnyRecord, type TableName } from '../../domain/schemas/tables';

/** A row as it is on disk. `json` may be invalid. */
export interface StoredRow {
  id: string;
  json: string;
}

/** The JSON text of each stored setting. */
export type StoredSettings = Partial<Record<SettingName, string>>;

/** The whole content of a database, invalid rows included. */
export interface StoredData {
  tables: Partial<Record<TableName, readonly StoredRow[]>>;
  settings: StoredSettings;
}

export interface RowWrite {
  tableName: TableName;
  id: string;
  /** Null deletes the row. */
  json: string | null;
}

/** The content of one transaction. */
export interface WriteSet {
  rows: readonly RowWrite[];
  settings: StoredSettings;
}

export const SETTING_NAMES: readonly SettingName[] = keys(settingsSchema.entries);

/** TinyBase stores its values as the columns of one row with this id. */
export const SETTINGS_ROW_ID = '_';

const partialSettingsSchema = v.partial(settingsSchema);

/** Throws a ValiError if `record` is invalid. */
export function serializeRecord(tableName: TableName, record: AnyRecord): string {
  return JSON.stringify(v.parse(TABLE_SCHEMAS[tableName], record));
}

/** Throws a ValiError if a setting is invalid. */
export function serializeSettings(settings: Partial<Settings>): StoredSettings {
  return mapValues(v.parse(partialSettingsSchema, settings), (value) => JSON.stringify(value));
}

function parseJsonOrUndefined(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

export function isValidRow(tableName: TableName, { id, json }: StoredRow): boolean {
  const record = parseJsonOrUndefined(json);
  return v.is(TABLE_SCHEMAS[tableName], record) && record.id === id;
}

export function isValidSetting(name: SettingName, json: string): boolean {
  return v.is(settingsSchema.entries[name], parseJsonOrUndefined(json));
}
