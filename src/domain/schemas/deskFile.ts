import * as v from 'valibot';

import {
  dateSchema,
  emailSchema,
  fileCodeSchema,
  idSchema,
  nameSchema,
  notesSchema,
  phoneSchema,
  timestampSchema,
} from './fields';
import {
  createOptionalInputSchema,
  createTextInputSchema,
  notesInputSchema,
  phoneInputSchema,
} from './inputs';

export const deskFileSchema = v.object({
  id: idSchema,
  fileCode: fileCodeSchema,
  name: v.nullable(nameSchema),
  phone: v.nullable(phoneSchema),
  email: v.nullable(emailSchema),
  notes: notesSchema,
  /** The recall date. */
  nextFollowUp: v.nullable(dateSchema),
  /** The last unanswered call about a recall or a rebooking. */
  lastContactAttemptAt: v.nullable(timestampSchema),
  isSample: v.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type DeskFile = Readonly<v.InferOutput<typeof deskFileSchema>>;

export const deskFileFormSchema = v.object({
  fileCode: createTextInputSchema(fileCodeSchema),
  name: createOptionalInputSchema(nameSchema),
  phone: phoneInputSchema,
  email: createOptionalInputSchema(emailSchema),
  nextFollowUp: v.nullable(dateSchema),
  notes: notesInputSchema,
});

export type DeskFileFormValues = v.InferInput<typeof deskFileFormSchema>;
export type DeskFileFields = v.InferOutput<typeof deskFileFormSchema>;
