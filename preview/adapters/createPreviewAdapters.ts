import { doNothing } from 'remeda';

import type { DeviceAdapters } from '../../src/device/DeviceAdapters';
import { DEFAULT_LOCALE } from '../../src/domain/format/locale';

import { browserDatabaseDriver } from './browserDatabaseDriver';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import { browserPrinter } from './browserPrinter';
import { webCryptoEncryption } from './webCryptoEncryption';

const RECOVERY_KEY_ITEM = 'recoveryKey';

export function createPreviewAdapters(): DeviceAdapters {
  return {
    databaseDriver: browserDatabaseDriver,
    datePicker: { presentation: 'inline', Component: BrowserDatePicker },
    files: browserFiles,
    printer: browserPrinter,
    encryption: webCryptoEncryption,
    recoveryKeyStore: {
      readKey: async () => localStorage.getItem(RECOVERY_KEY_ITEM),
      writeKey: async (recoveryKey) => localStorage.setItem(RECOVERY_KEY_ITEM, recoveryKey),
      deleteKey: async () => localStorage.removeItem(RECOVERY_KEY_ITEM),
    },
    authentication: {
      isDeviceSecured: async () => true,
      authenticateUser: async (promptMessage) => window.confirm(promptMessage),
    },
    getCurrentTime: () => new Date(),
    createId: () => crypto.randomUUID(),
    getLocale: () => DEFAULT_LOCALE,
    openUrl: async (url) => {
      window.alert(`On a phone, this opens ${url}`);
      return true;
    },
    playHaptic: doNothing(),
    hideSplashScreen: doNothing(),
  };
}
