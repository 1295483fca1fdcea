import { AppLockScreen } from '../../features/app-lock/AppLockScreen';
import { DataScreen } from '../../features/data/DataScreen';
import type { DataParams } from '../../navigation/params/dataParams';
import type { ScreenRegistry } from '../ScreenRegistry';

export const dataScreens: ScreenRegistry<keyof DataParams> = {
  // Restoring and erasing reload the records, and their sheets must stay mounted meanwhile.
  Data: { component: DataScreen, requiredStage: 'none' },
  AppLock: { component: AppLockScreen, requiredStage: 'schedule' },
};
