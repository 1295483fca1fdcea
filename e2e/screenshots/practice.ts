import { range } from 'remeda';

import { addDays, addMinutes, getWeekdayIndex } from '../../src/domain/localDate';
import { toMoney } from '../../src/domain/money';
import type { Appointment } from '../../src/domain/schemas/appointment';
import {
  buildAppointment,
  buildChair,
  buildDeskFile,
  buildFollowUp,
  buildPayment,
  buildPlan,
  buildPlanLine,
  buildQuote,
  buildQuoteLine,
  buildService,
  TODAY,
} from '../../test/support/builders';

// A fictional two-chair practice on the morning of TODAY. A desk file's id is its first name.

const deskFiles = (
  [
    ['Daniel Okafor', 'A-0831', '2027-01-19'],
    ['Priya Nair', 'A-0977', null],
    ['Noor Haddad', 'A-1007', '2027-07-12'],
    ['Maya Lindqvist', 'A-1042', null],
    ['Elena Petrova', 'A-1110', null],
    ['Tomás Rivera', 'B-0218', '2027-02-02'],
    ['Grace Whitfield', 'B-0304', null],
    ['Kenji Mori', 'B-0311', null],
    ['Samuel Adeyemi', 'B-0342', null],
    ['Hana Novak', 'A-0990', '2027-01-08'],
    ['Idris Bello', 'B-0377', null],
  ] as const
).map(([name, fileCode, nextFollowUp], index) => {
  const [firstName, lastName] = name.split(' ');
  return buildDeskFile({
    id: firstName,
    name,
    fileCode,
    nextFollowUp,
    phone: `(202) 555-01${40 + index}`,
    email: `${lastName.toLowerCase()}@example.com`,
    notes: index === 0 ? 'Call after 2 PM. Pays per visit.' : '',
  });
});

const services = (
  [
    ['Check-up', 30, '55', '75'],
    ['Cleaning', 45, '95', '130'],
    ['Consultation', 30, '60', '60'],
    ['Crown prep', 60, '1050', '1400'],
    ['Filling', 60, '160', '280'],
    ['Root canal', 90, '900', '1300'],
    ['Whitening', 60, '150', '300'],
  ] as const
).map(([name, durationMin, feeMin, feeMax]) =>
  buildService({ id: name, name, durationMin, feeMin: toMoney(feeMin), feeMax: toMoney(feeMax) }),
);

function buildVisit(
  start: string,
  serviceId: string,
  deskFileId: string,
  status: Appointment['status'],
  overrides: Partial<Appointment> = {},
) {
  const { durationMin } = services.find(({ id }) => id === serviceId)!;
  const statusHistory: Appointment['statusHistory'] = status === 'Scheduled' ? [] : ['Scheduled'];
  return buildAppointment({
    title: serviceId,
    serviceId,
    serviceLabel: serviceId,
    deskFileId,
    chairId: 'chair1',
    start,
    end: addMinutes(start, durationMin),
    status,
    statusHistory,
    ...overrides,
  });
}

const MISSED_STATUS_BY_REMAINDER: Record<number, Appointment['status']> = {
  0: 'Cancelled',
  7: 'No Show',
};

const pastVisits = range(1, 90)
  .map((dayCount) => addDays(TODAY, -dayCount))
  .filter((date) => ![0, 6].includes(getWeekdayIndex(date)))
  .flatMap((date, dateIndex) =>
    ['08:00', '09:30', '13:00', '14:30', '16:00']
      .slice(0, 2 + ((dateIndex * 7) % 4))
      .map((time) => `${date}T${time}`),
  )
  .map((start, index) =>
    buildVisit(
      start,
      services[index % 5].id,
      deskFiles[index % 9].id,
      MISSED_STATUS_BY_REMAINDER[index % 17] ?? 'Completed',
    ),
  );

const crownLines = [
  { serviceId: 'Crown prep', label: 'Crown prep', qty: 1, unitFee: toMoney('1050') },
  { serviceId: 'Whitening', label: 'Whitening', qty: 2, unitFee: toMoney('150') },
];

export const PRACTICE = {
  settings: {
    practiceName: 'Harbor Street Dental',
    practicePhone: '(202) 555-0100',
    practiceAddress: '12 Harbor Street, Springfield',
  },
  chairs: [
    buildChair({ id: 'chair1', name: 'Chair 1' }),
    buildChair({ id: 'chair2', name: 'Chair 2' }),
  ],
  deskFiles,
  services,
  appointments: [
    ...pastVisits,
    buildVisit('2026-12-29T11:00', 'Consultation', 'Daniel', 'Completed', { planId: 'crown' }),
    buildVisit('2027-01-06T11:00', 'Cleaning', 'Idris', 'No Show'),
    buildVisit(`${TODAY}T08:00`, 'Check-up', 'Noor', 'Completed'),
    buildVisit(`${TODAY}T09:00`, 'Crown prep', 'Daniel', 'Checked In', { planId: 'crown' }),
    buildVisit(`${TODAY}T10:00`, 'Cleaning', 'Maya', 'Confirmed', {
      chairId: 'chair2',
      notes: 'Prefers mornings. Needs a printed receipt.',
    }),
    buildVisit(`${TODAY}T10:30`, 'Filling', 'Tomás', 'Confirmed'),
    buildVisit(`${TODAY}T11:30`, 'Consultation', 'Grace', 'Scheduled', { chairId: 'chair2' }),
    buildVisit(`${TODAY}T13:30`, 'Root canal', 'Kenji', 'Confirmed', { planId: 'rootCanal' }),
    buildVisit(`${TODAY}T15:15`, 'Whitening', 'Priya', 'Scheduled'),
    buildVisit('2027-01-13T08:30', 'Cleaning', 'Elena', 'Scheduled'),
    buildVisit('2027-01-13T10:00', 'Check-up', 'Samuel', 'Scheduled'),
    buildVisit('2027-01-13T14:00', 'Cleaning', 'Noor', 'Confirmed'),
    buildVisit('2027-01-14T10:30', 'Filling', 'Grace', 'Scheduled'),
    buildVisit('2027-01-26T09:00', 'Check-up', 'Elena', 'Scheduled', { isWaitlisted: true }),
  ],
  plans: [
    buildPlan({
      id: 'crown',
      title: 'Crown and whitening',
      deskFileId: 'Daniel',
      estimatedFee: toMoney('1350'),
    }),
    buildPlan({
      id: 'rootCanal',
      title: 'Root canal and crown',
      deskFileId: 'Kenji',
      plannedVisits: 3,
      estimatedFee: toMoney('2150'),
      feeOverridden: true,
    }),
    buildPlan({
      title: 'Implant visits',
      deskFileId: 'Samuel',
      plannedVisits: 5,
      status: 'On Hold',
      estimatedFee: toMoney('4400'),
      feeOverridden: true,
    }),
    buildPlan({
      title: 'Night guard',
      deskFileId: 'Grace',
      plannedVisits: 2,
      status: 'Draft',
      estimatedFee: toMoney('480'),
      feeOverridden: true,
    }),
  ],
  planLines: crownLines.map((line) => buildPlanLine({ planId: 'crown', ...line })),
  quotes: [
    buildQuote({
      id: 'crown',
      title: 'Crown and whitening',
      deskFileId: 'Daniel',
      status: 'Accepted',
    }),
    buildQuote({ id: 'implant', title: 'Implant visits', deskFileId: 'Samuel', status: 'Sent' }),
    buildQuote({ id: 'guard', title: 'Night guard', deskFileId: 'Grace', status: 'Draft' }),
  ],
  quoteLines: [
    ...crownLines.map((line) => buildQuoteLine({ quoteId: 'crown', ...line })),
    buildQuoteLine({ quoteId: 'implant', label: 'Implant', unitFee: toMoney('4400') }),
    buildQuoteLine({ quoteId: 'guard', label: 'Night guard', unitFee: toMoney('480') }),
  ],
  payments: [
    buildPayment({ deskFileId: 'Noor', amount: toMoney('120') }),
    buildPayment({ deskFileId: 'Elena', amount: toMoney('365'), method: 'Card terminal' }),
    buildPayment({
      deskFileId: 'Kenji',
      amount: toMoney('200'),
      method: 'Transfer',
      note: 'Deposit',
    }),
    buildPayment({
      deskFileId: 'Samuel',
      amount: toMoney('240'),
      method: 'Card terminal',
      date: '2027-01-11',
    }),
    buildPayment({ deskFileId: 'Tomás', amount: toMoney('95'), date: '2027-01-11' }),
    buildPayment({
      deskFileId: 'Daniel',
      quoteId: 'crown',
      amount: toMoney('450'),
      method: 'Card terminal',
      date: '2026-12-29',
      note: 'Deposit',
    }),
  ],
  followUps: [
    buildFollowUp({ title: 'Return her call', deskFileId: 'Priya', dueDate: '2027-01-08' }),
    buildFollowUp({ title: 'Ask about the quote', deskFileId: 'Samuel', dueDate: '2027-01-11' }),
    buildFollowUp({ title: 'Send the receipt', deskFileId: 'Elena' }),
    buildFollowUp({ title: 'Check the lab delivery', deskFileId: 'Daniel', dueDate: '2027-01-19' }),
    buildFollowUp({
      title: 'Rebook missed visit',
      deskFileId: 'Tomás',
      done: true,
      doneAt: `${TODAY}T08:20:00`,
    }),
    buildFollowUp({
      title: 'Confirm new address',
      deskFileId: 'Kenji',
      done: true,
      doneAt: '2027-01-08T15:00:00',
    }),
  ],
};
