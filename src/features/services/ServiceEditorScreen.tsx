import type { ReactNode } from 'react';

import { saveService } from '../../data/commands/serviceCommands';
import { useDatabase, useRecord } from '../../data/hooks';
import { useRecordId } from '../../device/useRecordId';
import { DURATION_RANGE } from '../../domain/schemas/fields';
import type { Service } from '../../domain/schemas/service';
import { createServiceFormSchema, toServiceFormValues } from '../../domain/schemas/serviceForm';
import type { ScreenProps } from '../../navigation/routes';
import { AmountField } from '../../ui/form/AmountField';
import { FormScreen } from '../../ui/form/FormScreen';
import { StepperField } from '../../ui/form/StepperField';
import { SwitchField } from '../../ui/form/SwitchField';
import { TextField } from '../../ui/form/TextField';
import { useAppForm } from '../../ui/form/useAppForm';
import { useFormatters } from '../../ui/FormattersContext';
import { RowGroup } from '../../ui/RowGroup';
import { DeletedRecordScreen } from '../../ui/screen/DeletedRecordScreen';

import { DeleteServiceButton } from './DeleteServiceButton';

const DURATION_STEP_MINUTES = 5;

export function ServiceEditorScreen({ route }: ScreenProps<'ServiceEditor'>): ReactNode {
  const serviceId = route.params?.serviceId;
  const service = useRecord('services', serviceId);
  if (serviceId && !service) return <DeletedRecordScreen recordKind="service" />;
  return <ServiceForm service={service} />;
}

function ServiceForm({ service }: { service: Service | undefined }): ReactNode {
  const database = useDatabase();
  const serviceId = useRecordId(service?.id);
  const { locale, formatMoneyInput } = useFormatters();
  const form = useAppForm(
    createServiceFormSchema(locale.decimalSeparator),
    toServiceFormValues(service, formatMoneyInput),
  );
  const { control } = form;

  // A change of feeMin can resolve the range error, which is shown on feeMax.
  function revalidateMaximumFee(): void {
    if (form.getFieldState('feeMax').invalid) void form.trigger('feeMax');
  }

  return (
    <FormScreen
      form={form}
      header={service ? 'Edit service' : 'New service'}
      savedMessage="Service saved"
      onSave={(fields) => saveService(database, serviceId, fields)}
    >
      <TextField control={control} name="name" label="Name" autoFocus={!service} />
      <RowGroup>
        <StepperField
          control={control}
          name="durationMin"
          label="Duration in minutes"
          range={DURATION_RANGE}
          step={DURATION_STEP_MINUTES}
        />
      </RowGroup>
      <AmountField
        control={control}
        name="feeMin"
        label="Minimum fee"
        onChangeText={revalidateMaximumFee}
      />
      <AmountField
        control={control}
        name="feeMax"
        label="Maximum fee"
        placeholder="Same as the minimum"
        returnKeyType="done"
      />
      <RowGroup>
        <SwitchField
          control={control}
          name="active"
          label="Active"
          description="Offered for new visits, plans and quotes"
        />
      </RowGroup>
      {service && <DeleteServiceButton service={service} />}
    </FormScreen>
  );
}
