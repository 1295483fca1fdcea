import * as v from 'valibot';

import { isGreaterAmount, type DecimalSeparator, type Money } from '../money';

import { DURATION_RANGE, nameSchema } from './fields';
import {
  createAmountInputSchema,
  createIntegerInputSchema,
  createOptionalInputSchema,
  createTextInputSchema,
} from './inputs';
import type { Service } from './service';

export type ServiceFields = Omit<Service, 'id' | 'isSample'>;

export interface ServiceFormValues {
  name: string;
  durationMin: string;
  feeMin: string;
  /** Blank for a fixed fee. */
  feeMax: string;
  active: boolean;
}

export function createServiceFormSchema(
  decimalSeparator: DecimalSeparator,
): v.GenericSchema<ServiceFormValues, ServiceFields> {
  const feeInputSchema = createAmountInputSchema(decimalSeparator);
  return v.pipe(
    v.object({
      name: createTextInputSchema(nameSchema),
      durationMin: createIntegerInputSchema(DURATION_RANGE),
      feeMin: feeInputSchema,
      feeMax: createOptionalInputSchema(feeInputSchema),
      active: v.boolean(),
    }),
    v.forward(
      v.partialCheck(
        [['feeMin'], ['feeMax']],
        ({ feeMin, feeMax }) => feeMax === null || !isGreaterAmount(feeMin, feeMax),
        'Enter at least the minimum fee',
      ),
      ['feeMax'],
    ),
    v.transform((fields) => ({ ...fields, feeMax: fields.feeMax ?? fields.feeMin })),
  );
}

export function toServiceFormValues(
  service: Service | undefined,
  formatMoneyInput: (amount: Money) => string,
): ServiceFormValues {
  if (!service) return { name: '', durationMin: '30', feeMin: '', feeMax: '', active: true };
  const { name, durationMin, feeMin, feeMax, active } = service;
  return {
    name,
    durationMin: String(durationMin),
    feeMin: formatMoneyInput(feeMin),
    feeMax: feeMax === feeMin ? '' : formatMoneyInput(feeMax),
    active,
  };
}
