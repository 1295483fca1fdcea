import { keys } from 'remeda';
import type { GenericSchema } from 'valibot';

import { appointmentSchema, type Appointment } from './appointment';
import { chairSchema, type Chair } from './chair';
import { deskFileSchema, type DeskFile } from './deskFile';
import { followUpSchema, type FollowUp } from './followUp';
import { planLineSchema, quoteLineSchema, type PlanLine, type QuoteLine } from './lineItem';
import { paymentSchema, type Payment } from './payment';
import { planSchema, type CarePlan } from './plan';
import { quoteSchema, type Quote } from './quote';
import { serviceSchema, type Service } from './service';

export interface RecordTypes {
  deskFiles: DeskFile;
  chairs: Chair;
  services: Service;
  appointments: Appointment;
  plans: CarePlan;
  planLines: PlanLine;
  quotes: Quote;
  quoteLines: QuoteLine;
  payments: Payment;
  followUps: FollowUp;
}

export type TableName = keyof RecordTypes;
export type AnyRecord = RecordTypes[TableName];

/** Arrays of records by table name. */
export type RecordLists = { [Name in TableName]?: readonly RecordTypes[Name][] };

export const TABLE_SCHEMAS: { [Name in TableName]: GenericSchema<RecordTypes[Name]> } = {
  deskFiles: deskFileSchema,
  chairs: chairSchema,
  services: serviceSchema,
  appointments: appointmentSchema,
  plans: planSchema,
  planLines: planLineSchema,
  quotes: quoteSchema,
  quoteLines: quoteLineSchema,
  payments: paymentSchema,
  followUps: followUpSchema,
};

export const TABLE_NAMES: readonly TableName[] = keys(TABLE_SCHEMAS);
