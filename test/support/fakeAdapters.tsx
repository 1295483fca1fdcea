import { randomUUID } from 'node:crypto';
import { TextInput } from 'react-native';

import type { DatePickerProps } from '../../src/device/DatePicker';
import type { DeviceAdapters } from '../../src/device/DeviceAdapters';
import type { OutputDirectory, OutputFile, PickedFile } from '../../src/device/Files';
import type { Locale } from '../../src/domain/format/locale';

import { nodeEncryption } from './nodeEncryption';
import type { TestDriver } from './testDriver';

export const PICKER_LABEL = 'Picker value';

function FakeDatePicker({ value, onChange }: DatePickerProps) {
  return <TextInput aria-label={PICKER_LABEL} value={value} onChangeText={onChange} />;
}

/** Every function with an outside effect is a Jest mock. The clock is Jest's fake system time. */
export function createFakeAdapters(databaseDriver: TestDriver, locale: Locale) {
  let storedKey: string | null = null;
  const writeFile = jest.fn(async (_file: OutputFile) => {});

  const adapters = {
    databaseDriver,
    datePicker: { presentation: 'inline', Component: FakeDatePicker },
    files: {
      pickFile: jest.fn(async (_maxByteCount: number): Promise<PickedFile> => ({
        kind: 'cancelled',
      })),
      pickDirectory: jest.fn(async (): Promise<OutputDirectory | null> => ({ writeFile })),
      shareFile: jest.fn(async (_file: OutputFile) => {}),
      deleteTemporaryFiles: jest.fn(async () => {}),
    },
    printer: {
      printHtml: jest.fn(async (_html: string) => {}),
      sharePdf: jest.fn(async (_html: string, _fileName: string) => {}),
    },
    encryption: nodeEncryption,
    recoveryKeyStore: {
      readKey: jest.fn(async () => storedKey),
      writeKey: jest.fn(async (recoveryKey: string) => {
        storedKey = recoveryKey;
      }),
      deleteKey: jest.fn(async () => {
        storedKey = null;
      }),
    },
    authentication: {
      isDeviceSecured: jest.fn(async () => true),
      authenticateUser: jest.fn(async (_promptMessage: string) => true),
    },
    getCurrentTime: () => new Date(),
    createId: () => randomUUID(),
    getLocale: () => locale,
    openUrl: jest.fn(async (_url: string) => true),
    playHaptic: jest.fn(),
    hideSplashScreen: jest.fn(),
  } satisfies DeviceAdapters;

  return { adapters, writeFile };
}
