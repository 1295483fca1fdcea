import { MoreScreen } from '../../features/more/MoreScreen';
import type { MoreParams } from '../../navigation/params/moreParams';
import type { ScreenRegistry } from '../ScreenRegistry';

export const moreScreens: ScreenRegistry<keyof MoreParams> = {
  More: { component: MoreScreen, requiredStage: 'schedule' },
};
