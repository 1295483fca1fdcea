import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { playDeviceHaptic } from './playDeviceHaptic';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

test('calls only the haptics function of the current platform', () => {
  playDeviceHaptic('selection');

  expect(selectionAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  expect(performAndroidHapticsAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
