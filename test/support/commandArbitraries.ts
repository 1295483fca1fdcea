import fc from 'fast-check';

import { addAppointment, deleteAppointment } from '../../src/data/commands/appointmentCommands';
import { deleteChair, saveChair } from '../../src/data/commands/chairCommands';
import { deleteDeskFile, saveDeskFile } from '../../src/data/commands/deskFileCommands';
import { removeSampleData } from '../../src/data/commands/eraseCommands';
import { deleteFollowUp, saveFollowUp } from '../../src/data/commands/followUpCommands';
import { deletePayment, savePayment } from '../../src/data/commands/paymentCommands';
import { deletePlan, savePlan } from '../../src/data/commands/planCommands';
import { deleteQuote, saveQuote } from '../../src/data/commands/quoteCommands';
import { deleteService, saveService } from '../../src/data/commands/serviceCommands';
import type { Database } from '../../src/data/storage/database';

import {
  buildAppointment,
  buildDeskFile,
  buildFollowUp,
  buildPayment,
  buildPlan,
  buildPlanLine,
  buildQuote,
  buildService,
} from './builders';

/** Every table uses these ids, so a link can name a stored, a deleted or a never stored record. */
export const RECORD_IDS = ['a', 'b'];

const idArbitrary = fc.constantFrom(...RECORD_IDS);

type Links = Record<'deskFileId' | 'serviceId' | 'planId' | 'quoteId' | 'chairId', string>;

function buildLines({ serviceId, planId }: Links) {
  return [buildPlanLine({ serviceId, planId })];
}

export const COMMANDS: Record<
  string,
  (database: Database, id: string, links: Links) => Promise<void>
> = {
  saveDeskFile: (database, id) => saveDeskFile(database, id, buildDeskFile({ id })),
  saveService: (database, id) => saveService(database, id, buildService({ id, name: id })),
  saveChair: (database, id) => saveChair(database, id, id),
  addAppointment: (database, id, links) =>
    addAppointment(database, id, buildAppointment({ id, ...links })),
  savePlan: (database, id, links) =>
    savePlan(database, id, { ...buildPlan(links), feeOverride: null, lines: buildLines(links) }),
  saveQuote: (database, id, links) =>
    saveQuote(database, id, { ...buildQuote(links), lines: buildLines(links) }),
  savePayment: (database, id, links) => savePayment(database, id, buildPayment(links)),
  saveFollowUp: (database, id, links) =>
    saveFollowUp(database, id, buildFollowUp({ id, ...links })),
  deleteDeskFile,
  deleteService,
  deleteChair,
  deleteAppointment,
  deletePlan,
  deleteQuote,
  deletePayment,
  deleteFollowUp,
  removeSampleData,
};

export const commandCallArbitrary = fc.record({
  commandName: fc.constantFrom(...Object.keys(COMMANDS)),
  id: idArbitrary,
  links: fc.record({
    deskFileId: idArbitrary,
    serviceId: idArbitrary,
    planId: idArbitrary,
    quoteId: idArbitrary,
    chairId: idArbitrary,
  }),
});
