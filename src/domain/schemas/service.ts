import * as v from 'valibot';

import { isGreaterAmount } from '../money';

import { createIntegerSchema, DURATION_RANGE, feeSchema, idSchema, nameSchema } from './fields';

export const serviceSchema = v.pipe(
  v.object({
    id: idSchema,
    name: nameSchema,
    durationMin: createIntegerSchema(DURATION_RANGE),
    feeMin: feeSchema,
    feeMax: feeSchema,
    active: v.boolean(),
    isSample: v.boolean(),
  }),
  v.check(({ feeMin, feeMax }) => !isGreaterAmount(feeMin, feeMax), 'feeMin exceeds feeMax'),
);

export type Service = Readonly<v.InferOutput<typeof serviceSchema>>;
