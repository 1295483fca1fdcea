import type { Settings } from '../../domain/schemas/settings';
import { putSettings } from '../changes';
import type { Database } from '../storage/database';

export function saveSettings(database: Database, settings: Partial<Settings>): Promise<void> {
  return database.commitChanges(() => [putSettings(settings)], { requiredStage: 'schedule' });
}
