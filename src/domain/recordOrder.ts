import type { Appointment } from './schemas/appointment';
import type { FollowUp } from './schemas/followUp';
import type { Payment } from './schemas/payment';

// An update moves a record within its index group. Each order of records therefore ends with the
// id, so that two otherwise equal rows do not swap when one of them changes.

/** Compares by code unit. */
export function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function compareByLatestCreation(
  first: { id: string; createdAt: string },
  second: { id: string; createdAt: string },
): number {
  return compareText(second.createdAt, first.createdAt) || compareText(second.id, first.id);
}

export function compareByDueDate(first: FollowUp, second: FollowUp): number {
  return (
    compareText(first.dueDate, second.dueDate) ||
    compareText(first.title, second.title) ||
    compareText(first.id, second.id)
  );
}

export function compareByLatestCompletion(first: FollowUp, second: FollowUp): number {
  return (
    compareText(second.doneAt ?? second.dueDate, first.doneAt ?? first.dueDate) ||
    compareText(second.id, first.id)
  );
}

export function sortByStart(appointments: readonly Appointment[]): Appointment[] {
  return [...appointments].sort(
    (first, second) => compareText(first.start, second.start) || compareText(first.id, second.id),
  );
}

export function sortPaymentsLatestFirst(payments: readonly Payment[]): Payment[] {
  return [...payments].sort(
    (first, second) =>
      compareText(second.date, first.date) || compareByLatestCreation(first, second),
  );
}
