import * as v from 'valibot';

import type { DecimalSeparator } from '../money';

import { notesInputSchema, titleInputSchema } from './inputs';
import {
  createLineListInputSchema,
  type LineItemFields,
  type LineListFormValues,
} from './lineItemForm';
import { quoteSchema, type Quote } from './quote';

type QuoteDetails = Pick<Quote, 'deskFileId' | 'title' | 'status' | 'notes'>;

export type QuoteFormValues = QuoteDetails & LineListFormValues;
export type QuoteFields = QuoteDetails & { lines: readonly LineItemFields[] };

export function createQuoteFormSchema(
  decimalSeparator: DecimalSeparator,
): v.GenericSchema<QuoteFormValues, QuoteFields> {
  return v.object({
    deskFileId: quoteSchema.entries.deskFileId,
    title: titleInputSchema,
    lines: createLineListInputSchema(decimalSeparator),
    status: quoteSchema.entries.status,
    notes: notesInputSchema,
  });
}
