import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/**
 * expo-file-system copies a whole file through the Java heap, and a backup can exceed 100 MB. Its
 * FileHandle is no alternative: it seeks, which the stream of a cloud provider does not support.
 */
const withLargeHeap: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:largeHeap'] = 'true';
    return modConfig;
  });

export default withLargeHeap;
