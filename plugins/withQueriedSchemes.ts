import { withAndroidManifest, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Declares the URL schemes that the app opens. Linking.canOpenURL is false for any other. */
const withQueriedSchemes: ConfigPlugin<string[]> = (config, schemes) => {
  const iosConfig = withInfoPlist(config, (modConfig) => {
    modConfig.modResults.LSApplicationQueriesSchemes = schemes;
    return modConfig;
  });

  return withAndroidManifest(iosConfig, (modConfig) => {
    const intents = schemes.map((scheme) => ({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': scheme } }],
    }));
    modConfig.modResults.manifest.queries = [{ intent: intents }];
    return modConfig;
  });
};

export default withQueriedSchemes;
