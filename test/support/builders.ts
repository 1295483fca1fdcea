import { addMinutes } from '../../src/domain/localDate';
import { toMoney } from '../../src/domain/money';
import type { Appointment } from '../../src/domain/schemas/appointment';
import type { Chair } from '../../src/domain/schemas/chair';
import type { DeskFile } from '../../src/domain/schemas/deskFile';
import type { FollowUp } from '../../src/domain/schemas/followUp';
import type { PlanLine, QuoteLine } from '../../src/domain/schemas/lineItem';
import type { Payment } from '../../src/domain/schemas/payment';
import type { CarePlan } from '../../src/domain/schemas/plan';
import type { Quote } from '../../src/domain/schemas/quote';
import type { Service } from '../../src/domain/schemas/service';
import type { Settings } from '../../src/domain/schemas/settings';
import type { RecordLists } from '../../src/domain/schemas/tables';

/** The default clock of every test: a Tuesday morning. */
export const TODAY = '2027-01-12';
export const NOW = `${TODAY}T09:41`;

/** The content of a database before a test starts. */
export interface SeedData extends RecordLists {
  settings?: Partial<Settings>;
}

const TIMESTAMPS = { createdAt: '2027-01-04T08:00:00', updatedAt: '2027-01-04T08:00:00' };

let sequenceNumber = 0;

function createSequentialId(prefix: string) {
  sequenceNumber += 1;
  return `${prefix}-${sequenceNumber}`;
}

export function buildDeskFile(overrides: Partial<DeskFile> = {}): DeskFile {
  return {
    id: createSequentialId('deskFile'),
    fileCode: createSequentialId('T'),
    name: null,
    phone: null,
    email: null,
    notes: '',
    nextFollowUp: null,
    lastContactAttemptAt: null,
    isSample: false,
    ...TIMESTAMPS,
    ...overrides,
  };
}

/** The default `end` is 30 minutes after `start`. */
export function buildAppointment(overrides: Partial<Appointment> = {}): Appointment {
  const start = overrides.start ?? `${TODAY}T10:00`;
  return {
    id: createSequentialId('appointment'),
    title: 'Cleaning',
    deskFileId: null,
    serviceId: null,
    serviceLabel: null,
    planId: null,
    chairId: null,
    start,
    end: addMinutes(start, 30),
    status: 'Scheduled',
    statusHistory: [],
    isWaitlisted: false,
    lastContactAttemptAt: null,
    notes: '',
    isSample: false,
    ...TIMESTAMPS,
    ...overrides,
  };
}

export function buildService(overrides: Partial<Service> = {}): Service {
  return {
    id: createSequentialId('service'),
    name: 'Cleaning',
    durationMin: 45,
    feeMin: toMoney('95'),
    feeMax: toMoney('130'),
    active: true,
    isSample: false,
    ...overrides,
  };
}

export function buildChair(overrides: Partial<Chair> = {}): Chair {
  const id = createSequentialId('chair');
  return { id, name: 'Chair 1', sortIndex: sequenceNumber, ...overrides };
}

export function buildPlan(overrides: Partial<CarePlan> = {}): CarePlan {
  return {
    id: createSequentialId('plan'),
    title: 'Crown and whitening',
    deskFileId: null,
    plannedVisits: 4,
    status: 'Active',
    estimatedFee: toMoney('0'),
    feeOverridden: false,
    notes: '',
    isSample: false,
    ...TIMESTAMPS,
    ...overrides,
  };
}

export function buildQuote(overrides: Partial<Quote> = {}): Quote {
  return {
    id: createSequentialId('quote'),
    deskFileId: null,
    title: 'Crown quote',
    status: 'Draft',
    notes: '',
    isSample: false,
    ...TIMESTAMPS,
    ...overrides,
  };
}

function buildLine() {
  const id = createSequentialId('line');
  const unitFee = toMoney('400');
  return { id, serviceId: null, label: 'Crown', qty: 1, unitFee, sortIndex: sequenceNumber };
}

export function buildPlanLine(overrides: Partial<PlanLine> & { planId: string }): PlanLine {
  return { ...buildLine(), ...overrides };
}

export function buildQuoteLine(overrides: Partial<QuoteLine> & { quoteId: string }): QuoteLine {
  return { ...buildLine(), ...overrides };
}

export function buildPayment(overrides: Partial<Payment> = {}): Payment {
  return {
    id: createSequentialId('payment'),
    amount: toMoney('100'),
    date: TODAY,
    method: 'Cash',
    deskFileId: null,
    quoteId: null,
    note: '',
    createdAt: TIMESTAMPS.createdAt,
    ...overrides,
  };
}

export function buildFollowUp(overrides: Partial<FollowUp> = {}): FollowUp {
  return {
    id: createSequentialId('followUp'),
    title: 'Return the call',
    dueDate: TODAY,
    deskFileId: null,
    note: '',
    done: false,
    doneAt: null,
    isSample: false,
    ...overrides,
  };
}
