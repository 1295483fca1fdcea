import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

type AppointmentStatus =
  'Scheduled' | 'Confirmed' | 'Checked In' | 'Completed' | 'Cancelled' | 'No Show';

/** The routes of every tab's stack. Parameters are ids and strings, never records or callbacks. */
export type StackParamList = {
  Today: undefined;
  Search: undefined;
  AppointmentList:
    | { deskFileId: string }
    | { group: 'checkedIn' | 'current' | 'unresolved' }
    | {
        /** The length of a range that ends today. */
        dayCount: number;
        filter: AppointmentStatus | 'All' | 'Visits';
      };
  DeskFiles: undefined;
  DeskFileDetail: { deskFileId: string };
  DeskFileEditor: { deskFileId?: string } | undefined;
  Schedule: { date?: string } | undefined;
  AppointmentDetail: { appointmentId: string };
  AppointmentEditor:
    | {
        appointmentId?: string;
        deskFileId?: string;
        planId?: string;
        serviceId?: string;
        chairId?: string;
        title?: string;
        /** Overrides the service's duration. */
        durationMinutes?: number;
        /** A LocalDateTime that counts as set by the user. */
        start?: string;
        /** The LocalDate from which to search for the first free time. */
        date?: string;
      }
    | undefined;
  CallList: undefined;
  Plans: undefined;
  PlanDetail: { planId: string };
  PlanEditor: { planId?: string; deskFileId?: string } | undefined;
  PlanBooking: { planId: string };
  Quotes: { filter?: 'Open'; deskFileId?: string } | undefined;
  QuoteDetail: { quoteId: string };
  QuoteEditor: { quoteId?: string; deskFileId?: string } | undefined;
  Payments: { startDate?: string; deskFileId?: string } | undefined;
  PaymentEditor: { paymentId?: string; deskFileId?: string; quoteId?: string } | undefined;
  Receipt: { paymentId: string };
  DaySheet: { date: string };
  Estimator: undefined;
  FollowUps: { filter?: 'Due'; deskFileId?: string } | undefined;
  FollowUpEditor: { followUpId?: string; deskFileId?: string } | undefined;
  Services: undefined;
  ServiceEditor: { serviceId?: string } | undefined;
  More: undefined;
  Settings: undefined;
  PracticeLocation: undefined;
  Data: undefined;
  AppLock: undefined;
  Import: undefined;
  Export: undefined;
};

export type RouteName = keyof StackParamList;

export type TabRootName = 'Today' | 'DeskFiles' | 'Schedule' | 'Plans' | 'More';

export type TabParamList = Record<
  `${TabRootName}Tab`,
  NavigatorScreenParams<StackParamList> | undefined
>;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<StackParamList, Name>;

/** The type argument of `useNavigation` in a screen's child. `navigate` also accepts a tab. */
export type StackNavigation = NativeStackNavigationProp<StackParamList & TabParamList>;
