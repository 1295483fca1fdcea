import { times } from 'remeda';

import { isMissedStatus } from '../../domain/appointments/appointmentStatus';
import type { LocalDateTime } from '../../domain/localDate';
import { distributeServices, removeCoveredServices } from '../../domain/plans/planVisitDetails';
import { proposeVisitTimes, type VisitProposal } from '../../domain/plans/proposeVisitTimes';
import type { Appointment } from '../../domain/schemas/appointment';
import type { CarePlan } from '../../domain/schemas/plan';
import type { PlanBookingFields, VisitDetails } from '../../domain/schemas/planBookingForm';
import { findRecord, type Records } from '../records/Records';

import { findFirstFreeTime, listFreeTimes } from './freeTimeQueries';
import { listPlanLines } from './lineItemQueries';
import { getPlanProgress, listPlanAppointments } from './planQueries';

function listDoneOrBookedVisits(records: Records, planId: string): Appointment[] {
  return listPlanAppointments(records, planId).filter(({ status }) => !isMissedStatus(status));
}

/**
 * Returns one entry per visit to book, from the services that no done or booked visit has. A
 * free-text line, such as a lab fee, has no duration and is not a visit.
 */
export function listRemainingVisits(records: Records, plan: CarePlan): VisitDetails[] {
  const plannedServices = listPlanLines(records, plan.id).flatMap(({ serviceId, qty }) => {
    const service = findRecord(records, 'services', serviceId);
    return service ? times(qty, () => service) : [];
  });
  const services = listDoneOrBookedVisits(records, plan.id).reduce(
    removeCoveredServices,
    plannedServices,
  );
  return distributeServices(services, getPlanProgress(records, plan).toBookCount, plan.title);
}

export function listVisitProposals(
  records: Records,
  plan: CarePlan,
  { drafts, intervalDays }: PlanBookingFields,
  now: LocalDateTime,
): VisitProposal[] {
  const { deskFileId } = plan;
  // A draft that is already stored keeps its time, instead of avoiding its own appointment.
  const currentDrafts = drafts.map((draft) => ({
    ...draft,
    chosenSlot: draft.chosenSlot ?? records.appointments.get(draft.id) ?? null,
  }));
  return proposeVisitTimes(currentDrafts, {
    now,
    intervalDays,
    latestVisit: listDoneOrBookedVisits(records, plan.id).at(-1),
    findFirstFreeTime: (request) => findFirstFreeTime(records, { ...request, deskFileId }),
    listFreeTimes: (request) => listFreeTimes(records, { ...request, deskFileId }),
  });
}
