import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import { doNothing } from 'remeda';

import type { HapticKind } from '../DeviceAdapters';

const IOS_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

// On Android, the functions above drive the vibrator directly and need its permission. These
// types follow the touch feedback setting, and exist on every supported version.
const ANDROID_TYPES: Record<HapticKind, Haptics.AndroidHaptics> = {
  selection: Haptics.AndroidHaptics.Clock_Tick,
  success: Haptics.AndroidHaptics.Virtual_Key,
  error: Haptics.AndroidHaptics.Long_Press,
};

export function playDeviceHaptic(kind: HapticKind): void {
  const playback =
    Platform.OS === 'ios'
      ? IOS_PLAYERS[kind]()
      : Haptics.performAndroidHapticsAsync(ANDROID_TYPES[kind]);
  playback.catch(doNothing());
}
