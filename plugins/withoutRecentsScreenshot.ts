import { withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const SUPER_CALL = 'super.onCreate(null)\n';

const DISABLE_SCREENSHOT_KOTLIN = `    if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)\n`;

/**
 * Hides the app's content in the recent-apps list, from Android 13. The system takes that
 * screenshot before JavaScript can cover the screen.
 */
const withoutRecentsScreenshot: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(SUPER_CALL)) throw new Error('MainActivity has no super.onCreate(null)');
    if (!contents.includes(DISABLE_SCREENSHOT_KOTLIN)) {
      modConfig.modResults.contents = contents.replace(
        SUPER_CALL,
        `$&${DISABLE_SCREENSHOT_KOTLIN}`,
      );
    }
    return modConfig;
  });

export default withoutRecentsScreenshot;
