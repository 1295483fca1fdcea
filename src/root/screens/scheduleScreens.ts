import { ScheduleScreen } from '../../features/schedule/ScheduleScreen';
import type { ScheduleParams } from '../../navigation/params/scheduleParams';
import type { ScreenRegistry } from '../ScreenRegistry';

export const scheduleScreens: ScreenRegistry<keyof ScheduleParams> = {
  Schedule: { component: ScheduleScreen, requiredStage: 'schedule' },
};
