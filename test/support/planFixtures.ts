import { toMoney } from '../../src/domain/money';
import type { Appointment } from '../../src/domain/schemas/appointment';
import type { CarePlan } from '../../src/domain/schemas/plan';

import {
  buildAppointment,
  buildDeskFile,
  buildPlan,
  buildPlanLine,
  buildService,
  type SeedData,
} from './builders';

/** An Active plan of four visits with the lines 1 × 1,050.00 and 2 × 150.00, and its `visits`. */
export function buildPlanSeedData(
  overrides: Partial<CarePlan> = {},
  visits: Partial<Appointment>[] = [],
): SeedData {
  const links = { planId: 'plan', deskFileId: 'daniel' };
  const crown = buildService({
    id: 'crown',
    name: 'Crown',
    durationMin: 90,
    feeMin: toMoney('1050'),
    feeMax: toMoney('1400'),
  });
  const whitening = buildService({
    id: 'whitening',
    name: 'Whitening',
    durationMin: 60,
    feeMin: toMoney('150'),
    feeMax: toMoney('300'),
  });
  return {
    deskFiles: [buildDeskFile({ id: links.deskFileId, name: 'Daniel Okafor', fileCode: 'A-0831' })],
    services: [crown, whitening],
    plans: [
      buildPlan({
        id: links.planId,
        deskFileId: links.deskFileId,
        estimatedFee: toMoney('1350'),
        ...overrides,
      }),
    ],
    planLines: [crown, whitening].map(({ id, name, feeMin }, index) =>
      buildPlanLine({
        planId: links.planId,
        serviceId: id,
        label: name,
        qty: index + 1,
        unitFee: feeMin,
      }),
    ),
    appointments: visits.map((visit) => buildAppointment({ ...links, ...visit })),
  };
}
