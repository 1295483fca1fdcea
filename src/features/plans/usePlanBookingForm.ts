import { useMemo, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { clamp } from 'remeda';

import { useRecords } from '../../data/hooks';
import { listRemainingVisits, listVisitProposals } from '../../data/queries/planBookingQueries';
import { useCurrentTime } from '../../device/CurrentTimeProvider';
import { useDevice } from '../../device/DeviceContext';
import { DAYS_PER_WEEK } from '../../domain/localDate';
import type { VisitProposal } from '../../domain/plans/proposeVisitTimes';
import { parseInteger } from '../../domain/schemas/inputs';
import type { CarePlan } from '../../domain/schemas/plan';
import {
  BOOKING_INTERVAL_RANGE,
  planBookingFormSchema,
  type PlanBookingFields,
  type PlanBookingFormValues,
  type VisitDraft,
} from '../../domain/schemas/planBookingForm';
import { useAppForm } from '../../ui/form/useAppForm';

const DEFAULT_INTERVAL_DAYS = DAYS_PER_WEEK;

interface PlanBookingForm {
  form: UseFormReturn<PlanBookingFormValues, unknown, PlanBookingFields>;
  /** Follows the form, the clock and the stored appointments. */
  proposals: VisitProposal[];
  updateDraft: (index: number, changes: Partial<VisitDraft>) => void;
}

export function usePlanBookingForm(plan: CarePlan): PlanBookingForm {
  const records = useRecords();
  const now = useCurrentTime();
  const { createId } = useDevice();
  const [initialDrafts] = useState(() =>
    listRemainingVisits(records, plan).map((details) => ({
      ...details,
      id: createId(),
      isIncluded: true,
      chosenSlot: null,
    })),
  );
  const form = useAppForm(planBookingFormSchema, {
    intervalDays: String(DEFAULT_INTERVAL_DAYS),
    drafts: initialDrafts,
  });

  const drafts = useWatch({ control: form.control, name: 'drafts' });
  const intervalText = useWatch({ control: form.control, name: 'intervalDays' });
  // An invalid interval blocks Save. Meanwhile the proposals use the nearest valid one.
  const intervalDays = clamp(
    parseInteger(intervalText) || DEFAULT_INTERVAL_DAYS,
    BOOKING_INTERVAL_RANGE,
  );
  const proposals = useMemo(
    () => listVisitProposals(records, plan, { drafts, intervalDays }, now),
    [records, plan, drafts, intervalDays, now],
  );

  function updateDraft(index: number, changes: Partial<VisitDraft>): void {
    form.setValue(
      'drafts',
      drafts.map((draft, draftIndex) => (draftIndex === index ? { ...draft, ...changes } : draft)),
      { shouldDirty: true },
    );
  }

  return { form, proposals, updateDraft };
}
