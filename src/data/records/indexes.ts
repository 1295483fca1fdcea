import { createDeskFileSearchIndex, type DeskFileSearchIndex } from './deskFileSearchIndex';
import { createGroupIndex, type GroupIndex } from './groupIndex';
import { createRecallIndex, type RecallIndex } from './recallIndex';
import type { RecordIndex } from './RecordIndex';
import { createStatusDateIndex, type StatusDateIndex } from './statusDateIndex';
import { createTitleSearchIndex, type TitleSearchIndex } from './titleSearchIndex';
import { isOpenStatus } from '../../domain/appointmentStatus';
import { getFileCodeKey } from '../../domain/fileCode';
import { getDatePart, type LocalDate, type LocalTimestamp } from '../../domain/localDate';
import type { Appointment, AppointmentStatus } from '../../domain/schemas/appointment';
import type { DeskFile } from '../../domain/schemas/deskFile';
import type { FollowUp } from '../../domain/schemas/followUp';
import type { PlanLine, QuoteLine } from '../../domain/schemas/lineItem';
import type { Payment } from '../../domain/schemas/payment';
import type { CarePlan, PlanStatus } from '../../domain/schemas/plan';
import type { Quote, QuoteStatus } from '../../domain/schemas/quote';

/** The in-memory indexes by table name. Each is updated per changed record. */
export type Indexes = {
  deskFiles: {
    byCodeKey: GroupIndex<DeskFile>;
    recalls: RecallIndex;
    search: DeskFileSearchIndex;
  };
  appointments: {
    byDate: GroupIndex<Appointment, LocalDate>;
    byDeskFile: GroupIndex<Appointment>;
    byPlan: GroupIndex<Appointment>;
    byStatusAndDate: StatusDateIndex;
    byTitle: TitleSearchIndex<Appointment>;
    recallListener: RecordIndex<Appointment>;
    /** Has groups for OPEN_STATUSES only. */
    byOpenStatus: GroupIndex<Appointment, AppointmentStatus>;
    /** Has only the appointments that end on a later date than they start. */
    overnightByEndDate: GroupIndex<Appointment, LocalDate>;
  };
  plans: {
    byDeskFile: GroupIndex<CarePlan>;
    byStatus: GroupIndex<CarePlan, PlanStatus>;
    byCreatedAt: GroupIndex<CarePlan, LocalTimestamp>;
    byTitle: TitleSearchIndex<CarePlan>;
  };
  planLines: { byPlan: GroupIndex<PlanLine> };
  quotes: {
    byDeskFile: GroupIndex<Quote>;
    byStatus: GroupIndex<Quote, QuoteStatus>;
    byCreatedAt: GroupIndex<Quote, LocalTimestamp>;
    byTitle: TitleSearchIndex<Quote>;
  };
  quoteLines: { byQuote: GroupIndex<QuoteLine> };
  payments: {
    byDate: GroupIndex<Payment, LocalDate>;
    byDeskFile: GroupIndex<Payment>;
    byQuote: GroupIndex<Payment>;
  };
  followUps: {
    byDeskFile: GroupIndex<FollowUp>;
    byState: GroupIndex<FollowUp, 'open' | 'done'>;
    byDoneDate: GroupIndex<FollowUp, LocalDate>;
  };
};

export function createIndexes(): Indexes {
  const appointmentsByDeskFile = createGroupIndex<Appointment>(({ deskFileId }) => deskFileId);
  const recalls = createRecallIndex(appointmentsByDeskFile);

  return {
    deskFiles: {
      byCodeKey: createGroupIndex(({ fileCode }) => getFileCodeKey(fileCode)),
      recalls,
      search: createDeskFileSearchIndex(),
    },
    appointments: {
      byDate: createGroupIndex(({ start }) => getDatePart(start)),
      byDeskFile: appointmentsByDeskFile,
      byPlan: createGroupIndex(({ planId }) => planId),
      byStatusAndDate: createStatusDateIndex(),
      byTitle: createTitleSearchIndex(),
      recallListener: recalls.appointmentListener,
      byOpenStatus: createGroupIndex(({ status }) => (isOpenStatus(status) ? status : null)),
      overnightByEndDate: createGroupIndex(({ start, end }) =>
        end.startsWith(getDatePart(start)) ? null : getDatePart(end),
      ),
    },
    plans: {
      byDeskFile: createGroupIndex(({ deskFileId }) => deskFileId),
      byStatus: createGroupIndex(({ status }) => status),
      byCreatedAt: createGroupIndex(({ createdAt }) => createdAt),
      byTitle: createTitleSearchIndex(),
    },
    planLines: { byPlan: createGroupIndex(({ planId }) => planId) },
    quotes: {
      byDeskFile: createGroupIndex(({ deskFileId }) => deskFileId),
      byStatus: createGroupIndex(({ status }) => status),
      byCreatedAt: createGroupIndex(({ createdAt }) => createdAt),
      byTitle: createTitleSearchIndex(),
    },
    quoteLines: { byQuote: createGroupIndex(({ quoteId }) => quoteId) },
    payments: {
      byDate: createGroupIndex(({ date }) => date),
      byDeskFile: createGroupIndex(({ deskFileId }) => deskFileId),
      byQuote: createGroupIndex(({ quoteId }) => quoteId),
    },
    followUps: {
      byDeskFile: createGroupIndex(({ deskFileId }) => deskFileId),
      byState: createGroupIndex(({ done }) => (done ? 'done' : 'open')),
      byDoneDate: createGroupIndex(({ done, doneAt, dueDate }) =>
        done ? getDatePart(doneAt ?? dueDate) : null,
      ),
    },
  };
}
