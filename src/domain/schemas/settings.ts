import * as v from 'valibot';

import { DAYS_PER_WEEK } from '../localDate';

import {
  dateSchema,
  nameSchema,
  notesSchema,
  phoneSchema,
  timeSchema,
  timestampSchema,
} from './fields';

export const DASHBOARD_RANGES = [7, 30, 90] as const;

export type DashboardRange = (typeof DASHBOARD_RANGES)[number];

/** The times are retained while `isOpen` or `hasBreak` is false. */
export const dayHoursSchema = v.pipe(
  v.object({
    isOpen: v.boolean(),
    opensAt: timeSchema,
    closesAt: timeSchema,
    hasBreak: v.boolean(),
    breakStart: timeSchema,
    breakEnd: timeSchema,
  }),
  v.forward(
    v.check(
      (day) => !day.isOpen || day.closesAt > day.opensAt,
      'Choose a closing time after the opening time',
    ),
    ['closesAt'],
  ),
  v.forward(
    v.check(
      (day) =>
        !day.isOpen ||
        !day.hasBreak ||
        (day.opensAt < day.breakStart &&
          day.breakStart < day.breakEnd &&
          day.breakEnd < day.closesAt),
      'Choose a break that ends after it starts, within the opening hours, or turn off “Close for a break”',
    ),
    ['breakEnd'],
  ),
);

export type DayHours = v.InferOutput<typeof dayHoursSchema>;

export const settingsSchema = v.object({
  currencyCode: v.pipe(v.string(), v.regex(/^[A-Z]{3}$/, 'Choose a currency')),
  practiceName: v.nullable(nameSchema),
  practicePhone: v.nullable(phoneSchema),
  practiceAddress: notesSchema,
  dashboardRange: v.picklist(DASHBOARD_RANGES),
  sampleSeeded: v.boolean(),
  /** Indexed by weekday, with Sunday at 0. */
  openingHours: v.pipe(v.array(dayHoursSchema), v.length(DAYS_PER_WEEK)),
  closedDates: v.array(dateSchema),
  isAppLockEnabled: v.boolean(),
  lastBackupAt: v.nullable(timestampSchema),
  /** The time of the user's oldest record change that no backup contains. */
  firstChangeSinceBackupAt: v.nullable(timestampSchema),
});

export type Settings = Readonly<v.InferOutput<typeof settingsSchema>>;
export type SettingName = keyof Settings;

const OPEN_DAY: DayHours = {
  isOpen: true,
  opensAt: '08:00',
  closesAt: '17:00',
  hasBreak: true,
  breakStart: '12:00',
  breakEnd: '13:00',
};
const CLOSED_DAY: DayHours = { ...OPEN_DAY, isOpen: false };

export const DEFAULT_SETTINGS: Settings = {
  currencyCode: 'USD',
  practiceName: null,
  practicePhone: null,
  practiceAddress: '',
  dashboardRange: 30,
  sampleSeeded: false,
  openingHours: [CLOSED_DAY, OPEN_DAY, OPEN_DAY, OPEN_DAY, OPEN_DAY, OPEN_DAY, CLOSED_DAY],
  closedDates: [],
  isAppLockEnabled: false,
  lastBackupAt: null,
  firstChangeSinceBackupAt: null,
};
