import { randomUUID } from 'expo-crypto';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import * as SplashScreen from 'expo-splash-screen';

import type { DeviceAdapters } from '../DeviceAdapters';

import { expoDatabaseDriver } from './expoDatabaseDriver';
import { expoEncryption } from './expoEncryption';
import { expoFiles } from './expoFiles';
import { createExpoPrinter } from './expoPrinter';
import { getDeviceLocale } from './getDeviceLocale';
import { nativeDatePicker } from './nativeDatePicker';
import { openExternalUrl } from './openExternalUrl';
import { playDeviceHaptic } from './playDeviceHaptic';

const RECOVERY_KEY_ITEM = 'recoveryKey';
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function createExpoAdapters(): DeviceAdapters {
  return {
    databaseDriver: expoDatabaseDriver,
    datePicker: nativeDatePicker,
    files: expoFiles,
    printer: createExpoPrinter(),
    encryption: expoEncryption,
    recoveryKeyStore: {
      readKey: () => SecureStore.getItemAsync(RECOVERY_KEY_ITEM),
      writeKey: (key) => SecureStore.setItemAsync(RECOVERY_KEY_ITEM, key, KEYCHAIN_OPTIONS),
      deleteKey: () => SecureStore.deleteItemAsync(RECOVERY_KEY_ITEM),
    },
    authentication: {
      isDeviceSecured: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
      authenticateUser: async (promptMessage) =>
        (await authenticateAsync({ promptMessage })).success,
    },
    getCurrentTime: () => new Date(),
    createId: randomUUID,
    getLocale: getDeviceLocale,
    openUrl: openExternalUrl,
    playHaptic: playDeviceHaptic,
    hideSplashScreen: SplashScreen.hide,
  };
}
