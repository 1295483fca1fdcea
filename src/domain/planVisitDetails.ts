import { sumBy, times, truncate, unique } from 'remeda';

import { DEFAULT_DURATION_MINUTES } from './appointmentEdit';
import { DURATION_RANGE, MAX_TITLE_LENGTH } from './schemas/fields';
import type { VisitDetails } from './schemas/planBookingForm';
import type { Service } from './schemas/service';

function combineServices(services: readonly Service[], planTitle: string): VisitDetails {
  const [firstService] = services;
  if (!firstService) {
    return { title: planTitle, serviceId: null, durationMinutes: DEFAULT_DURATION_MINUTES };
  }

  const names = unique(services).map((service) => {
    const quantity = services.filter((other) => other === service).length;
    return quantity > 1 ? `${service.name} × ${quantity}` : service.name;
  });
  const totalMinutes = sumBy(services, ({ durationMin }) => durationMin);
  return {
    title: truncate(names.join(', '), MAX_TITLE_LENGTH, { omission: '…' }),
    serviceId: firstService.id,
    durationMinutes: Math.min(totalMinutes, DURATION_RANGE.max),
  };
}

/**
 * Distributes `services`, one entry per unit, evenly and in order over `visitCount` visits. A visit
 * that receives none takes the plan's title.
 */
export function distributeServices(
  services: readonly Service[],
  visitCount: number,
  planTitle: string,
): VisitDetails[] {
  const baseCount = Math.floor(services.length / visitCount);
  const getOffset = (visitIndex: number): number =>
    visitIndex * baseCount + Math.min(visitIndex, services.length % visitCount);

  return times(visitCount, (visitIndex) =>
    combineServices(services.slice(getOffset(visitIndex), getOffset(visitIndex + 1)), planTitle),
  );
}
