import type { Locale } from '../domain/format/locale';
import type { DatabaseDriver } from './DatabaseDriver';
import type { DatePicker } from './DatePicker';

export type HapticKind = 'selection' | 'success' | 'error';

/** Everything that needs the phone. The entry point passes an implementation to `App`. */
export interface DeviceAdapters {
  databaseDriver: DatabaseDriver;
  datePicker: DatePicker;
  getCurrentTime: () => Date;
  /** Returns a UUID. */
  createId: () => string;
  getLocale: () => Locale;
  /** Resolves to false if no installed app handles `url`. Never rejects. */
  openUrl: (url: string) => Promise<boolean>;
  playHaptic: (kind: HapticKind) => void;
  hideSplashScreen: () => void;
}
