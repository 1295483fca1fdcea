import type { ComponentType } from 'react';

import type { LoadStage } from '../data/records/Records';
import { AppLockScreen } from '../features/app-lock/AppLockScreen';
import { AppointmentDetailScreen } from '../features/appointments/AppointmentDetailScreen';
import { AppointmentEditorScreen } from '../features/appointments/AppointmentEditorScreen';
import { CallListScreen } from '../features/call-list/CallListScreen';
import { DataScreen } from '../features/data/DataScreen';
import { DeskFileDetailScreen } from '../features/desk-files/DeskFileDetailScreen';
import { DeskFileEditorScreen } from '../features/desk-files/DeskFileEditorScreen';
import { DeskFilesScreen } from '../features/desk-files/DeskFilesScreen';
import { EstimatorScreen } from '../features/estimator/EstimatorScreen';
import { FollowUpEditorScreen } from '../features/follow-ups/FollowUpEditorScreen';
import { FollowUpsScreen } from '../features/follow-ups/FollowUpsScreen';
import { MoreScreen } from '../features/more/MoreScreen';
import { DaySheetScreen } from '../features/payments/DaySheetScreen';
import { PaymentEditorScreen } from '../features/payments/PaymentEditorScreen';
import { PaymentsScreen } from '../features/payments/PaymentsScreen';
import { ReceiptScreen } from '../features/payments/ReceiptScreen';
import { PlanBookingScreen } from '../features/plans/PlanBookingScreen';
import { PlanDetailScreen } from '../features/plans/PlanDetailScreen';
import { PlanEditorScreen } from '../features/plans/PlanEditorScreen';
import { PlansScreen } from '../features/plans/PlansScreen';
import { QuoteDetailScreen } from '../features/quotes/QuoteDetailScreen';
import { QuoteEditorScreen } from '../features/quotes/QuoteEditorScreen';
import { QuotesScreen } from '../features/quotes/QuotesScreen';
import { ScheduleScreen } from '../features/schedule/ScheduleScreen';
import { ServiceEditorScreen } from '../features/services/ServiceEditorScreen';
import { ServicesScreen } from '../features/services/ServicesScreen';
import { PracticeLocationScreen } from '../features/settings/PracticeLocationScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { ExportScreen } from '../features/spreadsheets/ExportScreen';
import { ImportScreen } from '../features/spreadsheets/ImportScreen';
import { AppointmentListScreen } from '../features/today/AppointmentListScreen';
import { SearchScreen } from '../features/today/SearchScreen';
import { TodayScreen } from '../features/today/TodayScreen';
import type { RouteName, ScreenProps } from '../navigation/routes';

interface ScreenDefinition<Name extends RouteName> {
  component: ComponentType<ScreenProps<Name>>;
  /** Hides the tab bar. */
  isEditor?: boolean;
  /** A skeleton replaces the screen until this stage has loaded. Default: `history`. */
  requiredStage?: LoadStage;
}

export const SCREENS: { [Name in RouteName]: ScreenDefinition<Name> } = {
  Today: { component: TodayScreen, requiredStage: 'schedule' },
  Search: { component: SearchScreen, requiredStage: 'schedule' },
  AppointmentList: { component: AppointmentListScreen, requiredStage: 'schedule' },
  DeskFiles: { component: DeskFilesScreen, requiredStage: 'deskFiles' },
  DeskFileDetail: { component: DeskFileDetailScreen },
  DeskFileEditor: { component: DeskFileEditorScreen, isEditor: true, requiredStage: 'deskFiles' },
  Schedule: { component: ScheduleScreen, requiredStage: 'schedule' },
  AppointmentDetail: { component: AppointmentDetailScreen, requiredStage: 'schedule' },
  AppointmentEditor: {
    component: AppointmentEditorScreen,
    isEditor: true,
    requiredStage: 'schedule',
  },
  CallList: { component: CallListScreen },
  Plans: { component: PlansScreen },
  PlanDetail: { component: PlanDetailScreen },
  PlanEditor: { component: PlanEditorScreen, isEditor: true },
  PlanBooking: { component: PlanBookingScreen, isEditor: true },
  Quotes: { component: QuotesScreen },
  QuoteDetail: { component: QuoteDetailScreen },
  QuoteEditor: { component: QuoteEditorScreen, isEditor: true },
  Payments: { component: PaymentsScreen },
  PaymentEditor: { component: PaymentEditorScreen, isEditor: true },
  Receipt: { component: ReceiptScreen },
  DaySheet: { component: DaySheetScreen },
  Estimator: { component: EstimatorScreen, isEditor: true },
  FollowUps: { component: FollowUpsScreen },
  FollowUpEditor: { component: FollowUpEditorScreen, isEditor: true },
  Services: { component: ServicesScreen, requiredStage: 'schedule' },
  ServiceEditor: { component: ServiceEditorScreen, isEditor: true, requiredStage: 'schedule' },
  More: { component: MoreScreen, requiredStage: 'schedule' },
  Settings: { component: SettingsScreen, requiredStage: 'schedule' },
  PracticeLocation: { component: PracticeLocationScreen, requiredStage: 'schedule' },
  // Restoring and erasing reload the records, and their sheets must stay mounted meanwhile.
  Data: { component: DataScreen, requiredStage: 'none' },
  AppLock: { component: AppLockScreen, requiredStage: 'schedule' },
  Import: { component: ImportScreen, isEditor: true, requiredStage: 'deskFiles' },
  Export: { component: ExportScreen, isEditor: true },
};
