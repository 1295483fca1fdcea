import * as v from 'valibot';

import {
  dateSchema,
  idSchema,
  linkSchema,
  notesSchema,
  timestampSchema,
  titleSchema,
} from './fields';

export const followUpSchema = v.object({
  id: idSchema,
  title: titleSchema,
  dueDate: dateSchema,
  deskFileId: linkSchema,
  note: notesSchema,
  done: v.boolean(),
  doneAt: v.nullable(timestampSchema),
  isSample: v.boolean(),
});

export type FollowUp = Readonly<v.InferOutput<typeof followUpSchema>>;
