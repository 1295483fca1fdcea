import { useRef, useState } from 'react';
import { pick } from 'remeda';

import { useDatabase } from '../../data/hooks';
import { buildNewAppointmentValues } from '../../data/queries/appointmentFormQueries';
import { findRecord } from '../../data/records/Records';
import { useCurrentTime } from '../../device/CurrentTimeProvider';
import { canLinkPlan } from '../../domain/appointments/appointmentEdit';
import type { AppointmentPrefill } from '../../domain/appointments/AppointmentPrefill';
import { pickTimeSlot } from '../../domain/availability/timeSlot';
import { addMinutes } from '../../domain/localDate';
import type { Appointment } from '../../domain/schemas/appointment';
import {
  appointmentFormSchema,
  type AppointmentFormValues,
} from '../../domain/schemas/appointmentForm';
import type { Service } from '../../domain/schemas/service';
import { useAppForm } from '../../ui/form/useAppForm';

import { setFormValues, type AppointmentForm } from './appointmentForm';
import { useTimeSelection, type TimeSelection } from './useTimeSelection';

interface AppointmentFormState {
  form: AppointmentForm;
  timeSelection: TimeSelection;
  /** Null unlinks the service, and keeps the title and the times. */
  selectService: (service: Service | null) => void;
  /** Updates the plan link and the time, after the form has the new desk file. */
  applyDeskFileChange: (deskFileId: string | null) => void;
  recordTypedTitle: (title: string) => void;
}

function toFormValues(appointment: Appointment): AppointmentFormValues {
  return {
    ...pick(appointment, ['deskFileId', 'serviceId', 'serviceLabel', 'title', 'planId', 'notes']),
    ...pickTimeSlot(appointment),
    status: null,
    isWaitlisted: null,
  };
}

/** `prefill` applies only if `appointment` is undefined. */
export function useAppointmentForm(
  appointment: Appointment | undefined,
  prefill: AppointmentPrefill,
): AppointmentFormState {
  const database = useDatabase();
  const now = useCurrentTime();
  const [defaultValues] = useState(() =>
    appointment
      ? toFormValues(appointment)
      : buildNewAppointmentValues(database.getRecords(), prefill, now),
  );
  const form = useAppForm(appointmentFormSchema, defaultValues);
  const timeSelection = useTimeSelection(form, appointment, prefill);
  const hasTypedTitleRef = useRef(
    appointment !== undefined && appointment.title !== appointment.serviceLabel,
  );

  function selectService(service: Service | null): void {
    setFormValues(form, { serviceId: service?.id ?? null, serviceLabel: service?.name ?? null });
    if (!service) return;
    if (!hasTypedTitleRef.current) setFormValues(form, { title: service.name });
    setFormValues(form, { end: addMinutes(form.getValues('start'), service.durationMin) });
    timeSelection.updateAutomaticSlot();
  }

  function applyDeskFileChange(deskFileId: string | null): void {
    const plan = findRecord(database.getRecords(), 'plans', form.getValues('planId'));
    // A plan that has not loaded yet came with the form's initial desk file.
    const canKeepPlan = plan
      ? canLinkPlan(plan, deskFileId)
      : deskFileId === defaultValues.deskFileId;
    if (!canKeepPlan) setFormValues(form, { planId: null });
    timeSelection.updateAutomaticSlot();
  }

  function recordTypedTitle(title: string): void {
    hasTypedTitleRef.current = title.trim() !== '';
  }

  return { form, timeSelection, selectService, applyDeskFileChange, recordTypedTitle };
}
