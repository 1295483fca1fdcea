import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { AppointmentParams } from './params/appointmentParams';
import type { CallListParams } from './params/callListParams';
import type { DataParams } from './params/dataParams';
import type { DeskFileParams } from './params/deskFileParams';
import type { EstimatorParams } from './params/estimatorParams';
import type { FollowUpParams } from './params/followUpParams';
import type { MoreParams } from './params/moreParams';
import type { PaymentParams } from './params/paymentParams';
import type { PlanParams } from './params/planParams';
import type { QuoteParams } from './params/quoteParams';
import type { ScheduleParams } from './params/scheduleParams';
import type { ServiceParams } from './params/serviceParams';
import type { SettingsParams } from './params/settingsParams';
import type { SpreadsheetParams } from './params/spreadsheetParams';
import type { TodayParams } from './params/todayParams';

/** The routes of every tab's stack. Parameters are ids and strings, never records or callbacks. */
export type StackParamList = DeskFileParams &
  TodayParams &
  AppointmentParams &
  ScheduleParams &
  SettingsParams &
  PlanParams &
  EstimatorParams &
  QuoteParams &
  PaymentParams &
  FollowUpParams &
  CallListParams &
  ServiceParams &
  MoreParams &
  DataParams &
  SpreadsheetParams;

export type RouteName = keyof StackParamList;

export type TabRootName = 'Today' | 'DeskFiles' | 'Schedule' | 'Plans' | 'More';

export type TabParamList = Record<
  `${TabRootName}Tab`,
  NavigatorScreenParams<StackParamList> | undefined
>;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<StackParamList, Name>;

/** The type argument of `useNavigation` in a screen's child. `navigate` also accepts a tab. */
export type StackNavigation = NativeStackNavigationProp<StackParamList & TabParamList>;
