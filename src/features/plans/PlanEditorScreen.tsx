import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DeskFileField } from '../../components/desk-files/DeskFileField';
import { LineItemEditor } from '../../components/line-items/LineItemEditor';
import { LineTitleField } from '../../components/line-items/LineTitleField';
import { savePlan } from '../../data/commands/planCommands';
import { useDatabase, useRecord } from '../../data/hooks';
import { listPlanLines } from '../../data/queries/lineItemQueries';
import { useRecordId } from '../../device/useRecordId';
import { PLANNED_VISITS_RANGE } from '../../domain/schemas/fields';
import { toLineItemFormValues } from '../../domain/schemas/lineItemForm';
import { PLAN_STATUSES, type CarePlan } from '../../domain/schemas/plan';
import { createPlanFormSchema } from '../../domain/schemas/planForm';
import type { ScreenProps, StackNavigation } from '../../navigation/routes';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { FieldFrame } from '../../ui/form/FieldFrame';
import { FormScreen } from '../../ui/form/FormScreen';
import { NotesField } from '../../ui/form/NotesField';
import { StepperField } from '../../ui/form/StepperField';
import { useAppForm } from '../../ui/form/useAppForm';
import { useFormatters } from '../../ui/FormattersContext';
import { RowGroup } from '../../ui/RowGroup';
import { DeletedRecordScreen } from '../../ui/screen/DeletedRecordScreen';

import { PlanFeeField } from './PlanFeeField';

export function PlanEditorScreen({ route }: ScreenProps<'PlanEditor'>): ReactNode {
  const { planId, deskFileId = null } = route.params ?? {};
  const plan = useRecord('plans', planId);
  if (planId && !plan) return <DeletedRecordScreen recordKind="plan" />;
  return <PlanForm plan={plan} deskFileId={plan ? plan.deskFileId : deskFileId} />;
}

interface PlanFormProps {
  plan: CarePlan | undefined;
  deskFileId: string | null;
}

function PlanForm({ plan, deskFileId }: PlanFormProps): ReactNode {
  const database = useDatabase();
  const navigation = useNavigation<StackNavigation>();
  const formatters = useFormatters();
  const planId = useRecordId(plan?.id);
  const form = useAppForm(createPlanFormSchema(formatters.locale.decimalSeparator), {
    title: plan?.title ?? '',
    deskFileId,
    lines: listPlanLines(database.getRecords(), planId).map((line) =>
      toLineItemFormValues(line, formatters),
    ),
    feeOverride: plan?.feeOverridden ? formatters.formatMoneyInput(plan.estimatedFee) : null,
    plannedVisits: String(plan?.plannedVisits ?? 1),
    status: plan?.status ?? 'Draft',
    notes: plan?.notes ?? '',
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      header={plan ? 'Edit plan' : 'New plan'}
      savedMessage="Plan saved"
      onSave={(fields) => savePlan(database, planId, fields)}
      onSaved={plan ? undefined : () => navigation.replace('PlanDetail', { planId })}
    >
      <DeskFileField control={control} name="deskFileId" />
      <LineTitleField form={form} />
      <FieldFrame label="Services">
        <LineItemEditor form={form} />
      </FieldFrame>
      <RowGroup>
        <PlanFeeField control={control} />
        <StepperField
          control={control}
          name="plannedVisits"
          label="Planned visits"
          range={PLANNED_VISITS_RANGE}
        />
      </RowGroup>
      <ChoiceField control={control} name="status" label="Status" options={PLAN_STATUSES} />
      <NotesField control={control} name="notes" label="Notes" />
    </FormScreen>
  );
}
