import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.join(__dirname, '..');
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

type Variant = 'production' | 'development';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'native-config-'));

function generateNativeProject(variant: Variant, platform: 'all' | 'android') {
  const directory = path.join(outputDirectory, variant);
  for (const name of ['package.json', 'app.config.ts', 'assets', 'plugins']) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );
  const cliPath = path.join(PROJECT_ROOT, 'node_modules/expo/bin/cli');
  execFileSync(process.execPath, [cliPath, 'prebuild', '--no-install', '--platform', platform], {
    cwd: directory,
    env: {
      ...process.env,
      APP_VARIANT: variant,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    stdio: 'pipe',
  });
}

function readGeneratedFile(filePath: string, variant: Variant = 'production') {
  return readFileSync(path.join(outputDirectory, variant, filePath), 'utf8');
}

function listPermissions(variant: Variant, state: 'requested' | 'removed') {
  const elements = readGeneratedFile(MANIFEST_PATH, variant).matchAll(
    /<uses-permission android:name="[\w.]*\.(\w+)"([^>]*)>/g,
  );
  return [...elements]
    .filter(
      ([, , attributes]) => attributes.includes('tools:node="remove"') === (state === 'removed'),
    )
    .map(([, name]) => name);
}

beforeAll(() => {
  generateNativeProject('production', 'all');
  generateNativeProject('development', 'android');
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('the Android release', () => {
  test('requests only the permissions of the app lock', () => {
    expect(listPermissions('production', 'requested')).toEqual([
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ]);
  });

  test('removes INTERNET and the other permissions that libraries add', () => {
    expect(listPermissions('production', 'removed')).toEqual([
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test.each([
    'android:allowBackup="false"',
    'android:largeHeap="true"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  ])('sets %s', (attribute) => {
    expect(readGeneratedFile(MANIFEST_PATH)).toContain(attribute);
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes the files directory from %s', (tag) => {
    const rules = readGeneratedFile('android/app/src/main/res/xml/data_extraction_rules.xml');

    const section = rules.slice(rules.indexOf(`<${tag}>`), rules.indexOf(`</${tag}>`));

    expect(section).toContain('<exclude domain="file" path="." />');
  });

  test('disables the right-to-left layout', () => {
    const strings = readGeneratedFile('android/app/src/main/res/values/strings.xml');

    expect(strings).toMatch(/"ExpoLocalization_supportsRTL"[^>]*>false</);
  });

  test('disables the screenshot in the recent-apps list', () => {
    const activity = readGeneratedFile('android/app/src/main/java/app/dentaldesk/MainActivity.kt');

    expect(activity).toContain('setRecentsScreenshotEnabled(false)');
  });

  test.each(['tel', 'sms', 'mailto', 'geo'])('declares the %s scheme', (scheme) => {
    expect(readGeneratedFile(MANIFEST_PATH)).toContain(`<data android:scheme="${scheme}"/>`);
  });
});

test('the Android development variant keeps INTERNET for Metro', () => {
  expect(listPermissions('development', 'requested')).toContain('INTERNET');
});

describe('the iOS release', () => {
  test('excludes the SQLite directory from iCloud backup before React Native starts', () => {
    expect(readGeneratedFile('ios/DentalDesk/AppDelegate.swift')).toMatch(
      /"SQLite".*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
    );
  });

  test.each(['tel', 'sms', 'mailto', 'maps'])('declares the %s scheme', (scheme) => {
    expect(readGeneratedFile('ios/DentalDesk/Info.plist')).toContain(`<string>${scheme}</string>`);
  });
});
