import type { Appointment } from '../../src/domain/schemas/appointment';

import { buildAppointment, buildDeskFile, buildService, type SeedData } from './builders';
import { openTab, pressButton } from './interactions';
import { renderApp } from './renderApp';

export const DESK_FILE_ID = 'ana';

/** Adds Ana Silva's desk file and three services to `seedData`, and opens the file. */
async function openDeskFile(seedData: SeedData, now?: string) {
  const app = await renderApp(
    {
      services: [
        buildService({ id: 'checkUp', name: 'Check-up', durationMin: 30 }),
        buildService({ id: 'cleaning', name: 'Cleaning', durationMin: 45 }),
        buildService({ id: 'filling', name: 'Filling', durationMin: 60 }),
      ],
      ...seedData,
      deskFiles: [
        buildDeskFile({ id: DESK_FILE_ID, name: 'Ana Silva', phone: '(202) 555-0142' }),
        ...(seedData.deskFiles ?? []),
      ],
    },
    { now },
  );
  await openTab('Desk Files');
  await pressButton('Ana Silva');
  return app;
}

/** Opens the editor for a new appointment of Ana Silva. */
export async function openNewAppointment(seedData: SeedData = {}, now?: string) {
  const app = await openDeskFile(seedData, now);
  await pressButton('Book');
  const seededIds = new Set(seedData.appointments?.map(({ id }) => id));

  async function readNewAppointments() {
    const { appointments } = await app.readStoredRecords();
    return [...appointments.values()].filter(({ id }) => !seededIds.has(id));
  }
  return { ...app, readNewAppointments };
}

/** Stores an appointment of Ana Silva, and opens its detail screen. */
export async function openAppointment(
  overrides: Partial<Appointment> = {},
  seedData: SeedData = {},
) {
  const appointment = buildAppointment({ deskFileId: DESK_FILE_ID, ...overrides });
  const app = await openDeskFile({
    ...seedData,
    appointments: [appointment, ...(seedData.appointments ?? [])],
  });
  await pressButton(appointment.title);

  async function readAppointment(id = appointment.id) {
    return (await app.readStoredRecords()).appointments.get(id);
  }
  return { ...app, readAppointment };
}
