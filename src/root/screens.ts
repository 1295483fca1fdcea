import type { ScreenRegistry } from './ScreenRegistry';
import type { RouteName } from '../navigation/routes';
import { appointmentScreens } from './screens/appointmentScreens';
import { callListScreens } from './screens/callListScreens';
import { dataScreens } from './screens/dataScreens';
import { deskFileScreens } from './screens/deskFileScreens';
import { estimatorScreens } from './screens/estimatorScreens';
import { followUpScreens } from './screens/followUpScreens';
import { moreScreens } from './screens/moreScreens';
import { paymentScreens } from './screens/paymentScreens';
import { planScreens } from './screens/planScreens';
import { quoteScreens } from './screens/quoteScreens';
import { scheduleScreens } from './screens/scheduleScreens';
import { serviceScreens } from './screens/serviceScreens';
import { settingsScreens } from './screens/settingsScreens';
import { spreadsheetScreens } from './screens/spreadsheetScreens';
import { todayScreens } from './screens/todayScreens';

export const SCREENS: ScreenRegistry<RouteName> = {
  ...deskFileScreens,
  ...todayScreens,
  ...appointmentScreens,
  ...scheduleScreens,
  ...settingsScreens,
  ...planScreens,
  ...estimatorScreens,
  ...quoteScreens,
  ...paymentScreens,
  ...followUpScreens,
  ...callListScreens,
  ...serviceScreens,
  ...moreScreens,
  ...dataScreens,
  ...spreadsheetScreens,
};
