import { range, splice, sumBy, times, unique } from 'remeda';

import { DEFAULT_DURATION_MINUTES } from '../appointments/appointmentEdit';
import { joinLabelsAsTitle } from '../billing/lineItemLabels';
import type { Appointment } from '../schemas/appointment';
import { DURATION_RANGE } from '../schemas/fields';
import type { VisitDetails } from '../schemas/planBookingForm';
import type { Service } from '../schemas/service';

/** `Crown, Filling × 2` */
function formatVisitTitle(services: readonly Service[]): string {
  const names = unique(services).map((service) => {
    const quantity = services.filter((other) => other === service).length;
    return quantity > 1 ? `${service.name} × ${quantity}` : service.name;
  });
  return joinLabelsAsTitle(names);
}

function combineServices(services: readonly Service[], planTitle: string): VisitDetails {
  const [firstService] = services;
  if (!firstService) {
    return { title: planTitle, serviceId: null, durationMinutes: DEFAULT_DURATION_MINUTES };
  }

  const totalMinutes = sumBy(services, ({ durationMin }) => durationMin);
  return {
    title: formatVisitTitle(services),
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

/** A visit links to its first service only, so its title identifies any others that it combines. */
export function removeCoveredServices(
  services: Service[],
  visit: Pick<Appointment, 'serviceId' | 'title'>,
): Service[] {
  const index = services.findIndex(({ id }) => id === visit.serviceId);
  if (index === -1) return services;
  const coveredCount = range(1, services.length - index + 1).find(
    (count) => formatVisitTitle(services.slice(index, index + count)) === visit.title,
  );
  return splice(services, index, coveredCount ?? 1, []);
}
