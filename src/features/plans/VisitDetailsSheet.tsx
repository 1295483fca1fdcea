import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { ServicePickerSheet } from '../../components/services/ServicePickerSheet';
import { useRecord } from '../../data/hooks';
import { BOOKING_GRID_MINUTES } from '../../domain/availability/findFreeTimes';
import { DURATION_RANGE } from '../../domain/schemas/fields';
import { visitDetailsFormSchema, type VisitDetails } from '../../domain/schemas/planBookingForm';
import type { Service } from '../../domain/schemas/service';
import { FieldFrame } from '../../ui/form/FieldFrame';
import { FormSheet } from '../../ui/form/FormSheet';
import { PickerBox } from '../../ui/form/PickerBox';
import { StepperField } from '../../ui/form/StepperField';
import { TextField } from '../../ui/form/TextField';
import { useAppForm } from '../../ui/form/useAppForm';
import { RowGroup } from '../../ui/RowGroup';

const USER_CHANGE_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface VisitDetailsSheetProps {
  visitNumber: number;
  details: VisitDetails;
  onSave: (details: VisitDetails) => void;
  onClose: () => void;
}

export function VisitDetailsSheet({
  visitNumber,
  details,
  onSave,
  onClose,
}: VisitDetailsSheetProps): ReactNode {
  const form = useAppForm(visitDetailsFormSchema, {
    title: details.title,
    serviceId: details.serviceId,
    durationMinutes: String(details.durationMinutes),
  });
  const { control, setValue } = form;
  const service = useRecord('services', useWatch({ control, name: 'serviceId' }));
  const [isPickingService, setIsPickingService] = useState(false);
  const [hasTypedTitle, setHasTypedTitle] = useState(false);

  function selectService({ id, name, durationMin }: Service): void {
    setValue('serviceId', id, USER_CHANGE_OPTIONS);
    setValue('durationMinutes', String(durationMin), USER_CHANGE_OPTIONS);
    if (!hasTypedTitle) setValue('title', name, USER_CHANGE_OPTIONS);
    setIsPickingService(false);
  }

  return (
    <>
      <FormSheet
        form={form}
        title={`Visit ${visitNumber}`}
        saveLabel="Done"
        onSave={onSave}
        onClose={onClose}
      >
        <FieldFrame label="Service">
          <PickerBox
            label="Service"
            placeholder="Choose a service"
            selection={service && { title: service.name }}
            onPress={() => setIsPickingService(true)}
            onClear={() => setValue('serviceId', null, USER_CHANGE_OPTIONS)}
          />
        </FieldFrame>
        <TextField
          control={control}
          name="title"
          label="Visit title"
          onChangeText={(text) => setHasTypedTitle(text !== '')}
        />
        <RowGroup>
          <StepperField
            control={control}
            name="durationMinutes"
            label="Minutes"
            range={DURATION_RANGE}
            step={BOOKING_GRID_MINUTES}
          />
        </RowGroup>
      </FormSheet>
      {isPickingService && (
        <ServicePickerSheet onSelect={selectService} onClose={() => setIsPickingService(false)} />
      )}
    </>
  );
}
