import { DataScreen } from '../../features/data/DataScreen';
import type { DataParams } from '../../navigation/params/dataParams';
import type { ScreenRegistry } from '../ScreenRegistry';

export const dataScreens: ScreenRegistry<keyof DataParams> = {
  Data: { component: DataScreen },
};
