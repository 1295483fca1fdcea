import { isOpenStatus } from '../../domain/appointments/appointmentStatus';
import { getDatePart, type LocalDate } from '../../domain/localDate';
import {
  compareByDueDate,
  compareByLatestCompletion,
  compareByLatestCreation,
} from '../../domain/recordOrder';
import type { Appointment } from '../../domain/schemas/appointment';
import type { FollowUp } from '../../domain/schemas/followUp';
import type { PlanLine, QuoteLine } from '../../domain/schemas/lineItem';
import type { Payment } from '../../domain/schemas/payment';
import type { CarePlan } from '../../domain/schemas/plan';
import { isOpenQuote, type Quote } from '../../domain/schemas/quote';

import { createCountIndex, type CountIndex } from './countIndex';
import { createDailyTotalIndex, type DailyTotalIndex } from './dailyTotalIndex';
import { createDeskFileSearchIndex, type DeskFileSearchIndex } from './deskFileSearchIndex';
import { createGroupIndex, type GroupIndex } from './groupIndex';
import { createRecallIndex, type RecallIndex } from './recallIndex';
import type { RecordIndex } from './RecordIndex';
import { createSortedIndex, type SortedIndex } from './sortedIndex';
import { createStatusIndex, type StatusIndex } from './statusIndex';
import { createTitleIndex, type TitleIndex } from './titleIndex';

/** Its keys are the ids of the sample records. */
type SampleIndex = GroupIndex<{ id: string; isSample: boolean }>;
type ServiceCountIndex = CountIndex<{ serviceId: string | null }, string | null>;

/** The in-memory indexes by table name. Each is updated per changed record. */
export type Indexes = {
  deskFiles: {
    recalls: RecallIndex;
    search: DeskFileSearchIndex;
    samples: SampleIndex;
  };
  services: { samples: SampleIndex };
  appointments: {
    byDate: GroupIndex<Appointment, LocalDate>;
    byDeskFile: GroupIndex<Appointment>;
    byPlan: GroupIndex<Appointment>;
    byStatusAndDate: StatusIndex<Appointment, GroupIndex<Appointment, LocalDate>>;
    byTitle: TitleIndex<Appointment>;
    openByDeskFile: GroupIndex<Appointment>;
    /** Has only the appointments that end on a later date than they start. */
    overnightByEndDate: GroupIndex<Appointment, LocalDate>;
    recallListener: RecordIndex<Appointment>;
    serviceCounts: ServiceCountIndex;
    samples: SampleIndex;
  };
  plans: {
    byDeskFile: GroupIndex<CarePlan>;
    latestByStatus: StatusIndex<CarePlan, SortedIndex<CarePlan>>;
    samples: SampleIndex;
  };
  planLines: { byPlan: GroupIndex<PlanLine>; serviceCounts: ServiceCountIndex };
  quotes: {
    byDeskFile: GroupIndex<Quote>;
    latest: SortedIndex<Quote>;
    latestOpen: SortedIndex<Quote>;
    samples: SampleIndex;
  };
  quoteLines: { byQuote: GroupIndex<QuoteLine>; serviceCounts: ServiceCountIndex };
  payments: {
    byDate: GroupIndex<Payment, LocalDate>;
    byDeskFile: GroupIndex<Payment>;
    byQuote: GroupIndex<Payment>;
    dailyTotals: DailyTotalIndex;
  };
  followUps: {
    byDeskFile: GroupIndex<FollowUp>;
    openByDueDate: SortedIndex<FollowUp>;
    latestDone: SortedIndex<FollowUp>;
    samples: SampleIndex;
  };
};

function createSampleIndex(): SampleIndex {
  return createGroupIndex(({ id, isSample }) => (isSample ? id : null));
}

function createServiceCountIndex(): ServiceCountIndex {
  return createCountIndex(({ serviceId }) => serviceId);
}

export function createIndexes(): Indexes {
  const appointmentsByDeskFile = createGroupIndex<Appointment>(({ deskFileId }) => deskFileId);
  const recalls = createRecallIndex(appointmentsByDeskFile);
  const paymentsByDate = createGroupIndex<Payment>(({ date }) => date);

  return {
    deskFiles: {
      recalls,
      search: createDeskFileSearchIndex(),
      samples: createSampleIndex(),
    },
    services: { samples: createSampleIndex() },
    appointments: {
      byDate: createGroupIndex(({ start }) => getDatePart(start)),
      byDeskFile: appointmentsByDeskFile,
      byPlan: createGroupIndex(({ planId }) => planId),
      byStatusAndDate: createStatusIndex(() =>
        createGroupIndex<Appointment>(({ start }) => getDatePart(start)),
      ),
      byTitle: createTitleIndex(),
      openByDeskFile: createGroupIndex(({ status, deskFileId }) =>
        isOpenStatus(status) ? deskFileId : null,
      ),
      overnightByEndDate: createGroupIndex(({ start, end }) =>
        end.startsWith(getDatePart(start)) ? null : getDatePart(end),
      ),
      recallListener: recalls.appointmentListener,
      serviceCounts: createServiceCountIndex(),
      samples: createSampleIndex(),
    },
    plans: {
      byDeskFile: createGroupIndex(({ deskFileId }) => deskFileId),
      latestByStatus: createStatusIndex(() => createSortedIndex<CarePlan>(compareByLatestCreation)),
      samples: createSampleIndex(),
    },
    planLines: {
      byPlan: createGroupIndex(({ planId }) => planId),
      serviceCounts: createServiceCountIndex(),
    },
    quotes: {
      byDeskFile: createGroupIndex(({ deskFileId }) => deskFileId),
      latest: createSortedIndex<Quote>(compareByLatestCreation),
      latestOpen: createSortedIndex<Quote>(compareByLatestCreation, isOpenQuote),
      samples: createSampleIndex(),
    },
    quoteLines: {
      byQuote: createGroupIndex(({ quoteId }) => quoteId),
      serviceCounts: createServiceCountIndex(),
    },
    payments: {
      byDate: paymentsByDate,
      byDeskFile: createGroupIndex(({ deskFileId }) => deskFileId),
      byQuote: createGroupIndex(({ quoteId }) => quoteId),
      dailyTotals: createDailyTotalIndex(paymentsByDate),
    },
    followUps: {
      byDeskFile: createGroupIndex(({ deskFileId }) => deskFileId),
      openByDueDate: createSortedIndex(compareByDueDate, ({ done }) => !done),
      latestDone: createSortedIndex(compareByLatestCompletion, ({ done }) => done),
      samples: createSampleIndex(),
    },
  };
}
