import {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

const RULES_RESOURCE_NAME = 'data_extraction_rules';

const EXCLUDE_ELEMENTS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ELEMENTS}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ELEMENTS}
  </device-transfer>
</data-extraction-rules>
`;

const LAUNCH_METHOD_START = /didFinishLaunchingWithOptions[^{]*\{\n/;

const EXCLUDE_DIRECTORY_SWIFT = `    var databaseDirectory = FileManager.default
      .urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
    try? databaseDirectory.setResourceValues(resourceValues)

`;

// From Android 12, allowBackup="false" does not prevent a device-to-device transfer.
const withDataExtractionRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, `${RULES_RESOURCE_NAME}.xml`), DATA_EXTRACTION_RULES);
      return modConfig;
    },
  ]);

const withAndroidBackupAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });

const withICloudExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!LAUNCH_METHOD_START.test(contents)) {
      throw new Error('AppDelegate has no application(_:didFinishLaunchingWithOptions:) method');
    }
    if (!contents.includes(EXCLUDE_DIRECTORY_SWIFT)) {
      modConfig.modResults.contents = contents.replace(
        LAUNCH_METHOD_START,
        `$&${EXCLUDE_DIRECTORY_SWIFT}`,
      );
    }
    return modConfig;
  });

/** Keeps the database out of Android's cloud backup and device transfer, and out of iCloud. */
const withBackupExclusion: ConfigPlugin = (config) =>
  withPlugins(config, [
    withDataExtractionRulesFile,
    withAndroidBackupAttributes,
    withICloudExclusion,
  ]);

export default withBackupExclusion;
