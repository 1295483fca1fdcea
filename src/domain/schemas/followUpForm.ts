import * as v from 'valibot';

import { dateSchema, linkSchema } from './fields';
import { notesInputSchema, titleInputSchema } from './inputs';

export const followUpFormSchema = v.object({
  title: titleInputSchema,
  dueDate: dateSchema,
  deskFileId: linkSchema,
  note: notesInputSchema,
  done: v.boolean(),
});

export type FollowUpFields = v.InferOutput<typeof followUpFormSchema>;
