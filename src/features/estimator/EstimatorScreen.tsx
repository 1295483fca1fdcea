import type { ReactNode } from 'react';
import { clone } from 'remeda';

import { LineItemEditor } from '../../components/line-items/LineItemEditor';
import { saveQuote } from '../../data/commands/quoteCommands';
import { useDatabase } from '../../data/hooks';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { useRecordId } from '../../device/useRecordId';
import { formatEstimateNotes, formatEstimateTitle } from '../../domain/billing/estimateLabels';
import { createEstimateFormSchema, type EstimateFields } from '../../domain/schemas/estimateForm';
import type { ScreenProps } from '../../navigation/routes';
import { FormScreen } from '../../ui/form/FormScreen';
import { useAppForm } from '../../ui/form/useAppForm';
import { useFormatters } from '../../ui/FormattersContext';
import { HeaderButton } from '../../ui/screen/HeaderButton';
import { StackHeader } from '../../ui/screen/StackHeader';
import { useShowToast } from '../../ui/toast/ToastProvider';

import { EstimateSummary } from './EstimateSummary';
import { EstimateTermFields } from './EstimateTermFields';
import { EstimatorNotice } from './EstimatorNotice';

export function EstimatorScreen({ navigation }: ScreenProps<'Estimator'>): ReactNode {
  const database = useDatabase();
  const today = useCurrentDate();
  const formatters = useFormatters();
  const showToast = useShowToast();
  const quoteId = useRecordId();
  const defaultValues = {
    lines: [],
    deposit: '',
    visitCount: '1',
    minutesPerVisit: '60',
    startDate: today,
    intervalDays: '14',
  };
  const form = useAppForm(
    createEstimateFormSchema(formatters.locale.decimalSeparator),
    defaultValues,
  );

  function resetForm(): void {
    const values = clone(form.getValues());
    form.reset(defaultValues);
    showToast({
      message: 'Estimate cleared',
      action: { label: 'Undo', onPress: () => form.reset(values, { keepDefaultValues: true }) },
    });
  }

  function saveAsQuote(fields: EstimateFields): Promise<void> {
    return saveQuote(database, quoteId, {
      deskFileId: null,
      title: formatEstimateTitle(fields.lines, today, formatters),
      status: 'Draft',
      notes: formatEstimateNotes(fields, formatters),
      lines: fields.lines,
    });
  }

  return (
    <FormScreen
      form={form}
      header={
        <>
          <StackHeader
            title="Estimator"
            trailing={<HeaderButton label="Reset" onPress={resetForm} />}
          />
          <EstimateSummary control={form.control} />
        </>
      }
      footer={<EstimatorNotice />}
      saveLabel="Save as quote"
      savedMessage="Draft quote created"
      onSave={saveAsQuote}
      onSaved={() => navigation.replace('QuoteDetail', { quoteId })}
    >
      <LineItemEditor form={form} isLabelOptional />
      <EstimateTermFields control={form.control} />
    </FormScreen>
  );
}
