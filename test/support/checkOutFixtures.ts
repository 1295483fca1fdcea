import { toMoney } from '../../src/domain/money';
import type { Appointment } from '../../src/domain/schemas/appointment';

import {
  buildAppointment,
  buildDeskFile,
  buildQuote,
  buildQuoteLine,
  buildService,
  NOW,
  type SeedData,
} from './builders';
import { pressButton } from './interactions';
import { renderApp } from './renderApp';

/** Two Accepted quotes of the desk file `file`, with balances of 900.00 and 480.00. */
export const ACCEPTED_QUOTES = {
  quotes: [
    { id: 'crown', title: 'Crown', createdAt: '2026-12-01T09:00:00' },
    { id: 'guard', title: 'Night guard', createdAt: '2027-01-04T09:00:00' },
  ].map((fields) => buildQuote({ ...fields, deskFileId: 'file', status: 'Accepted' })),
  quoteLines: [
    buildQuoteLine({ quoteId: 'crown', unitFee: toMoney('900') }),
    buildQuoteLine({ quoteId: 'guard', unitFee: toMoney('480') }),
  ],
};

/** The Checked In appointment `visit` of the desk file `file`, for the service `service`. */
export function buildCheckedInVisit(overrides: Partial<Appointment> = {}) {
  return {
    deskFiles: [buildDeskFile({ id: 'file', name: 'Ana Silva' })],
    services: [buildService({ id: 'service' })],
    appointments: [
      buildAppointment({
        id: 'visit',
        deskFileId: 'file',
        serviceId: 'service',
        serviceLabel: 'Cleaning',
        start: NOW,
        status: 'Checked In',
        ...overrides,
      }),
    ],
  };
}

/** Opens the check-out sheet from Today. */
export async function openCheckOut(seedData: SeedData = {}, now = NOW) {
  const app = await renderApp({ ...buildCheckedInVisit({ start: now }), ...seedData }, { now });
  await pressButton(/^Check out/);
  return {
    ...app,
    readPayments: async () => [...(await app.readStoredRecords()).payments.values()],
  };
}
