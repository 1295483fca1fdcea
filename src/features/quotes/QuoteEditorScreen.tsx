import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DeskFileField } from '../../components/desk-files/DeskFileField';
import { LineItemEditor } from '../../components/line-items/LineItemEditor';
import { LineTitleField } from '../../components/line-items/LineTitleField';
import { saveQuote } from '../../data/commands/quoteCommands';
import { useDatabase, useRecord } from '../../data/hooks';
import { listQuoteLines } from '../../data/queries/lineItemQueries';
import { useRecordId } from '../../device/useRecordId';
import { toLineItemFormValues } from '../../domain/schemas/lineItemForm';
import { QUOTE_STATUSES, type Quote } from '../../domain/schemas/quote';
import { createQuoteFormSchema } from '../../domain/schemas/quoteForm';
import type { ScreenProps, StackNavigation } from '../../navigation/routes';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { FieldFrame } from '../../ui/form/FieldFrame';
import { FormScreen } from '../../ui/form/FormScreen';
import { NotesField } from '../../ui/form/NotesField';
import { useAppForm } from '../../ui/form/useAppForm';
import { useFormatters } from '../../ui/FormattersContext';
import { DeletedRecordScreen } from '../../ui/screen/DeletedRecordScreen';

import { QuoteTotalFooter } from './QuoteTotalFooter';

export function QuoteEditorScreen({ route }: ScreenProps<'QuoteEditor'>): ReactNode {
  const { quoteId, deskFileId } = route.params ?? {};
  const quote = useRecord('quotes', quoteId);
  if (quoteId && !quote) return <DeletedRecordScreen recordKind="quote" />;
  return <QuoteForm initialValues={quote ?? { deskFileId }} />;
}

/** `initialValues` is a stored quote, or the prefilled fields of a new one. */
function QuoteForm({ initialValues }: { initialValues: Partial<Quote> }): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const database = useDatabase();
  const formatters = useFormatters();
  const quoteId = useRecordId(initialValues.id);
  const isNew = initialValues.id === undefined;
  const form = useAppForm(createQuoteFormSchema(formatters.locale.decimalSeparator), {
    deskFileId: initialValues.deskFileId ?? null,
    title: initialValues.title ?? '',
    lines: listQuoteLines(database.getRecords(), quoteId).map((line) =>
      toLineItemFormValues(line, formatters),
    ),
    status: initialValues.status ?? 'Draft',
    notes: initialValues.notes ?? '',
  });
  const { control } = form;

  // The usual next step for a new quote is to share it, which its detail screen offers.
  const openNewQuote = (): void => navigation.replace('QuoteDetail', { quoteId });

  return (
    <FormScreen
      form={form}
      header={isNew ? 'New quote' : 'Edit quote'}
      footer={<QuoteTotalFooter control={control} />}
      savedMessage="Quote saved"
      onSave={(fields) => saveQuote(database, quoteId, fields)}
      onSaved={isNew ? openNewQuote : undefined}
    >
      <DeskFileField control={control} name="deskFileId" />
      <LineTitleField form={form} />
      <FieldFrame label="Services">
        <LineItemEditor form={form} />
      </FieldFrame>
      <ChoiceField control={control} name="status" label="Status" options={QUOTE_STATUSES} />
      <NotesField control={control} name="notes" label="Notes (printed on the estimate)" />
    </FormScreen>
  );
}
