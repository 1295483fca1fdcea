import type { ReactNode } from 'react';

import { DeskFileField } from '../../components/desk-files/DeskFileField';
import { addAppointment, editAppointment } from '../../data/commands/appointmentCommands';
import { useDatabase, useRecord } from '../../data/hooks';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { useRecordId } from '../../device/useRecordId';
import type { AppointmentPrefill } from '../../domain/appointments/AppointmentPrefill';
import { formatVisitTime } from '../../domain/appointments/visitTimeLabels';
import type { Appointment } from '../../domain/schemas/appointment';
import type { AppointmentFormValues } from '../../domain/schemas/appointmentForm';
import type { ScreenProps } from '../../navigation/routes';
import { FormScreen } from '../../ui/form/FormScreen';
import { NotesField } from '../../ui/form/NotesField';
import { TextField } from '../../ui/form/TextField';
import { useFormatters } from '../../ui/FormattersContext';
import { useShowToast } from '../../ui/toast/ToastProvider';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';

import { EditorBookingWarning } from './EditorBookingWarning';
import { FreeTimesField } from './FreeTimesField';
import { MissingAppointment } from './MissingAppointment';
import { PlanField } from './PlanField';
import { ServiceField } from './ServiceField';
import { StatusFields } from './StatusFields';
import { TimeSlotFields } from './TimeSlotFields';
import { useAppointmentForm } from './useAppointmentForm';

export function AppointmentEditorScreen({ route }: ScreenProps<'AppointmentEditor'>): ReactNode {
  const { appointmentId, ...prefill } = route.params ?? {};
  const appointment = useRecord('appointments', appointmentId);
  if (appointmentId && !appointment) return <MissingAppointment />;
  return <AppointmentEditor appointment={appointment} prefill={prefill} />;
}

interface AppointmentEditorProps {
  appointment: Appointment | undefined;
  prefill: AppointmentPrefill;
}

function AppointmentEditor({ appointment, prefill }: AppointmentEditorProps): ReactNode {
  const database = useDatabase();
  const today = useCurrentDate();
  const formatters = useFormatters();
  const showToast = useShowToast();
  const appointmentId = useRecordId(appointment?.id);
  const { form, timeSelection, selectService, applyDeskFileChange, recordTypedTitle } =
    useAppointmentForm(appointment, prefill);
  const { control } = form;
  // The warning stays in view above Save, except where its text could cover most of the form.
  const isWarningInline = useIsNarrowLayout();
  const warning = <EditorBookingWarning control={control} appointment={appointment} />;

  async function saveValues(values: AppointmentFormValues): Promise<void> {
    const saveAppointment = appointment ? editAppointment : addAppointment;
    await saveAppointment(database, appointmentId, values);
    showToast({ message: `Saved for ${formatVisitTime(values.start, today, formatters)}` });
  }

  return (
    <FormScreen
      form={form}
      header={appointment ? 'Edit appointment' : 'New appointment'}
      footer={!isWarningInline && warning}
      onSave={saveValues}
    >
      <DeskFileField control={control} name="deskFileId" onChange={applyDeskFileChange} />
      <ServiceField control={control} onSelect={selectService} />
      <TextField
        control={control}
        name="title"
        label="Visit title"
        placeholder="Type one, or choose a service"
        returnKeyType="done"
        onChangeText={recordTypedTitle}
      />
      <FreeTimesField
        control={control}
        appointmentId={appointmentId}
        timeSelection={timeSelection}
      />
      <TimeSlotFields control={control} timeSelection={timeSelection} />
      {isWarningInline && warning}
      <PlanField control={control} />
      <StatusFields control={control} appointment={appointment} />
      <NotesField control={control} name="notes" label="Desk notes" />
    </FormScreen>
  );
}
