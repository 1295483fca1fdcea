import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { unique } from 'remeda';

import { useRecords } from '../../data/hooks';
import { listOpenPlans } from '../../data/queries/appointmentFormQueries';
import { findRecord, hasLoaded } from '../../data/records/Records';
import { canLinkPlan } from '../../domain/appointments/appointmentEdit';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { FieldFrame } from '../../ui/form/FieldFrame';
import { Skeleton } from '../../ui/Skeleton';
import { RADII } from '../../ui/theme/metrics';

import type { AppointmentControl } from './appointmentForm';

const LABEL = 'Plan';

/** Offers the desk file's open plans, and the plan with which the form opened. */
export function PlanField({ control }: { control: AppointmentControl }): ReactNode {
  const records = useRecords();
  const deskFileId = useWatch({ control, name: 'deskFileId' });
  const {
    field: { value: planId, onChange },
    formState: { defaultValues },
  } = useController({ control, name: 'planId' });

  if (!hasLoaded(records, 'history') && (deskFileId ?? planId) !== null) {
    return (
      <FieldFrame label={LABEL}>
        <Skeleton width="60%" height={36} borderRadius={RADII.full} />
      </FieldFrame>
    );
  }

  const initialPlan = findRecord(records, 'plans', defaultValues?.planId);
  const plans = unique([
    ...(initialPlan && canLinkPlan(initialPlan, deskFileId) ? [initialPlan] : []),
    ...(deskFileId === null ? [] : listOpenPlans(records, deskFileId)),
  ]);
  if (plans.length === 0) return null;

  return (
    <FieldFrame label={LABEL}>
      <ChipRow>
        <Chip label="No plan" isSelected={planId === null} onPress={() => onChange(null)} />
        {plans.map(({ id, title }) => (
          <Chip key={id} label={title} isSelected={id === planId} onPress={() => onChange(id)} />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
