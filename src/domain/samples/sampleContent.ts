import type { LocalTime } from '../localDate';
import type { AppointmentStatus } from '../schemas/appointment';

export const SAMPLE_SERVICES = {
  checkUp: { name: 'Check-up', durationMin: 30, feeMin: '55', feeMax: '75' },
  cleaning: { name: 'Cleaning', durationMin: 45, feeMin: '95', feeMax: '130' },
  filling: { name: 'Filling', durationMin: 60, feeMin: '160', feeMax: '280' },
  crown: { name: 'Crown', durationMin: 90, feeMin: '1050', feeMax: '1400' },
  whitening: { name: 'Whitening', durationMin: 60, feeMin: '300', feeMax: '300' },
};

/** Keyed by the digits of the file code. */
export const SAMPLE_DESK_FILES = {
  '01': { name: 'Ana Silva', notes: 'Prefers mornings.', recallDayOffset: null },
  '02': { name: 'Ben Ito', notes: 'Call after 2 PM. Pays per visit.', recallDayOffset: null },
  '03': { name: 'Cleo Park', notes: '', recallDayOffset: 120 },
  '04': { name: 'Dev Rao', notes: 'Needs a printed receipt.', recallDayOffset: null },
  '05': { name: 'Eva Roth', notes: '', recallDayOffset: -3 },
  '06': { name: 'Finn Obi', notes: '', recallDayOffset: null },
};

/** Each plan also has a quote with the same lines. */
export const SAMPLE_PLANS = {
  crown: {
    title: 'Crown and whitening',
    deskFileKey: '02',
    plannedVisits: 4,
    serviceKeys: ['crown', 'whitening'],
    quoteStatus: 'Accepted',
  },
  filling: {
    title: 'Filling and cleaning',
    deskFileKey: '04',
    plannedVisits: 3,
    serviceKeys: ['checkUp', 'filling', 'cleaning'],
    quoteStatus: 'Sent',
  },
} as const;

export const SAMPLE_FOLLOW_UPS = [
  { title: 'Ask about the quote', dayOffset: -1, deskFileKey: '04' },
  { title: 'Send directions', dayOffset: 0, deskFileKey: '03' },
  { title: 'Check the lab delivery', dayOffset: 5, deskFileKey: '02' },
] as const;

export type SampleServiceKey = keyof typeof SAMPLE_SERVICES;

/** Without a `status`, the visit takes the one that fits the time of the first launch. */
export type SampleVisit = [
  openDayOffset: number,
  time: LocalTime,
  deskFileKey: keyof typeof SAMPLE_DESK_FILES,
  serviceKey: SampleServiceKey,
  options?: {
    status?: AppointmentStatus;
    planKey?: keyof typeof SAMPLE_PLANS;
    isWaitlisted?: boolean;
  },
];

export const SAMPLE_VISITS: readonly SampleVisit[] = [
  [-52, '09:00', '05', 'cleaning'],
  [-38, '14:00', '06', 'checkUp'],
  [-27, '10:00', '01', 'filling'],
  [-16, '09:30', '03', 'checkUp'],
  [-11, '11:00', '02', 'cleaning'],
  [-11, '15:00', '01', 'checkUp'],
  [-7, '13:30', '03', 'whitening'],
  [-3, '09:00', '02', 'checkUp', { planKey: 'crown' }],
  [-3, '10:30', '04', 'checkUp', { planKey: 'filling' }],
  [-2, '14:00', '06', 'cleaning', { status: 'No Show' }],
  [-1, '11:00', '03', 'cleaning', { status: 'Cancelled' }],
  [0, '10:00', '01', 'cleaning'],
  [0, '15:00', '04', 'filling', { planKey: 'filling' }],
  [1, '09:00', '02', 'crown', { status: 'Scheduled', planKey: 'crown' }],
  [1, '14:00', '03', 'cleaning'],
  [6, '10:00', '01', 'checkUp', { status: 'Scheduled', isWaitlisted: true }],
];
