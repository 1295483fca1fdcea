import { AppointmentListScreen } from '../../features/today/AppointmentListScreen';
import { SearchScreen } from '../../features/today/SearchScreen';
import { TodayScreen } from '../../features/today/TodayScreen';
import type { TodayParams } from '../../navigation/params/todayParams';
import type { ScreenRegistry } from '../ScreenRegistry';

export const todayScreens: ScreenRegistry<keyof TodayParams> = {
  Today: { component: TodayScreen, requiredStage: 'schedule' },
  Search: { component: SearchScreen, requiredStage: 'schedule' },
  AppointmentList: { component: AppointmentListScreen, requiredStage: 'schedule' },
};
