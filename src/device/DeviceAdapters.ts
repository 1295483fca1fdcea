import type { Locale } from '../domain/format/locale';

import type { Authentication } from './Authentication';
import type { DatabaseDriver } from './DatabaseDriver';
import type { DatePicker } from './DatePicker';
import type { Encryption } from './Encryption';
import type { Files } from './Files';
import type { Printer } from './Printer';
import type { RecoveryKeyStore } from './RecoveryKeyStore';

export type HapticKind = 'selection' | 'success' | 'error';

/** Everything that needs the phone. The entry point passes an implementation to `App`. */
export interface DeviceAdapters {
  databaseDriver: DatabaseDriver;
  datePicker: DatePicker;
  files: Files;
  printer: Printer;
  encryption: Encryption;
  recoveryKeyStore: RecoveryKeyStore;
  authentication: Authentication;
  getCurrentTime: () => Date;
  /** Returns a UUID. */
  createId: () => string;
  getLocale: () => Locale;
  /** Resolves to false if no installed app handles `url`. Never rejects. */
  openUrl: (url: string) => Promise<boolean>;
  playHaptic: (kind: HapticKind) => void;
  hideSplashScreen: () => void;
}
