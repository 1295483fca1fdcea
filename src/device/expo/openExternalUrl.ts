import { Linking } from 'react-native';

export async function openExternalUrl(url: string): Promise<boolean> {
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    // openURL also rejects when the user cancels the iOS call prompt, although an app exists.
    return Linking.canOpenURL(url).catch(() => false);
  }
}
