import { PracticeLocationScreen } from '../../features/settings/PracticeLocationScreen';
import { SettingsScreen } from '../../features/settings/SettingsScreen';
import type { SettingsParams } from '../../navigation/params/settingsParams';
import type { ScreenRegistry } from '../ScreenRegistry';

export const settingsScreens: ScreenRegistry<keyof SettingsParams> = {
  Settings: { component: SettingsScreen, requiredStage: 'schedule' },
  PracticeLocation: { component: PracticeLocationScreen, requiredStage: 'schedule' },
};
