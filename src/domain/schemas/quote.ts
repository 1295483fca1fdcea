import * as v from 'valibot';

import { idSchema, linkSchema, notesSchema, timestampSchema, titleSchema } from './fields';

export const QUOTE_STATUSES = ['Draft', 'Sent', 'Accepted', 'Declined', 'Expired'] as const;

export type QuoteStatus = (typeof QUOTE_STATUSES)[number];

export const quoteSchema = v.object({
  id: idSchema,
  deskFileId: linkSchema,
  title: titleSchema,
  status: v.picklist(QUOTE_STATUSES),
  notes: notesSchema,
  isSample: v.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Quote = Readonly<v.InferOutput<typeof quoteSchema>>;

/** True while the patient has yet to decide. */
export function isOpenQuote({ status }: Quote): boolean {
  return status === 'Draft' || status === 'Sent';
}
