import * as v from 'valibot';

import { idSchema, nameSchema } from './fields';

export const chairSchema = v.object({
  id: idSchema,
  name: nameSchema,
  sortIndex: v.number(),
});

export type Chair = Readonly<v.InferOutput<typeof chairSchema>>;
