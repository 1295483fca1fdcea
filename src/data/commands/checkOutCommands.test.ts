import { buildAppointment, buildDeskFile, buildPlan } from '../../../test/support/builders';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { readStoredRecords } from '../../../test/support/testDatabase';
import { toMoney } from '../../domain/money';
import type { AppointmentStatus } from '../../domain/schemas/appointment';
import { getCheckOut } from '../queries/checkOutQueries';

import { checkOutAppointment, undoCheckOut, type CheckOutRequest } from './checkOutCommands';

const INITIAL_STATE = {
  visitStatus: 'Checked In',
  paymentCount: 0,
  recallDate: '2027-01-19',
  planStatus: 'Active',
};

const CHECKED_OUT_STATE = {
  visitStatus: 'Completed',
  paymentCount: 1,
  recallDate: '2027-07-12',
  planStatus: 'Completed',
};

async function prepareCheckOut(status: AppointmentStatus = 'Checked In') {
  const appointment = buildAppointment({ id: 'visit', deskFileId: 'file', planId: 'plan', status });
  const { driver, database } = await createTestDatabase({
    deskFiles: [buildDeskFile({ id: 'file', nextFollowUp: '2027-01-19' })],
    plans: [buildPlan({ id: 'plan', plannedVisits: 1 })],
    appointments: [appointment],
  });
  const request: CheckOutRequest = {
    checkOut: getCheckOut(database.getRecords(), appointment),
    paymentId: 'payment',
    fields: {
      amount: toMoney('450'),
      method: 'Cash',
      quoteId: null,
      paymentDate: null,
      recallDate: '2027-07-12',
      isBookingNextVisit: false,
      isCompletingPlan: true,
      isOpeningReceipt: false,
    },
  };

  async function readStoredState() {
    const { appointments, payments, deskFiles, plans } = await readStoredRecords(driver);
    return {
      visitStatus: appointments.get('visit')?.status,
      paymentCount: payments.size,
      recallDate: deskFiles.get('file')?.nextFollowUp,
      planStatus: plans.get('plan')?.status,
    };
  }

  return { driver, database, request, readStoredState };
}

test('stores the status, the payment, the recall date and the plan status', async () => {
  const { database, request, readStoredState } = await prepareCheckOut();

  await checkOutAppointment(database, request);

  expect(await readStoredState()).toEqual(CHECKED_OUT_STATE);
});

test('stores one payment when the request is repeated', async () => {
  const { database, request, readStoredState } = await prepareCheckOut();
  await checkOutAppointment(database, request);

  await checkOutAppointment(database, request);

  expect(await readStoredState()).toEqual(CHECKED_OUT_STATE);
});

test.each(['appointments', 'payments', 'deskFiles', 'plans'])(
  'stores nothing if the write to %s fails',
  async (tableName) => {
    const { driver, database, request, readStoredState } = await prepareCheckOut();
    driver.beforeStatement = (sql) => {
      if (sql.startsWith('INSERT') && sql.includes(tableName)) throw new Error('disk I/O error');
    };

    await expect(checkOutAppointment(database, request)).rejects.toThrow('disk I/O error');

    expect(await readStoredState()).toEqual(INITIAL_STATE);
  },
);

test('rejects a visit that is not checked in', async () => {
  const { database, request } = await prepareCheckOut('Scheduled');

  await expect(checkOutAppointment(database, request)).rejects.toThrow('is not allowed');
});

test('undoCheckOut restores all four records', async () => {
  const { database, request, readStoredState } = await prepareCheckOut();
  await checkOutAppointment(database, request);

  await undoCheckOut(database, request);

  expect(await readStoredState()).toEqual(INITIAL_STATE);
});
