import type { LocalDateTime } from '../localDate';
import { sortByStart } from '../recordOrder';
import type { Appointment } from '../schemas/appointment';

export interface LaneAssignment {
  appointment: Appointment;
  laneIndex: number;
  /** The number of lanes in the appointment's cluster of overlaps. */
  laneCount: number;
}

/** Splits `appointments` wherever none of them is in progress. Each cluster is sorted by start. */
function groupIntoClusters(appointments: readonly Appointment[]): Appointment[][] {
  const clusters: Appointment[][] = [];
  let clusterEnd: LocalDateTime = '';
  for (const appointment of sortByStart(appointments)) {
    if (appointment.start < clusterEnd) clusters.at(-1)?.push(appointment);
    else clusters.push([appointment]);
    if (appointment.end > clusterEnd) clusterEnd = appointment.end;
  }
  return clusters;
}

/** Gives each appointment of one chair the first lane that is free at its start. */
export function assignLanes(appointments: readonly Appointment[]): LaneAssignment[] {
  return groupIntoClusters(appointments).flatMap((cluster) => {
    const laneEnds: LocalDateTime[] = [];
    const assignments = cluster.map((appointment) => {
      const freeLaneIndex = laneEnds.findIndex((end) => end <= appointment.start);
      const laneIndex = freeLaneIndex === -1 ? laneEnds.length : freeLaneIndex;
      laneEnds[laneIndex] = appointment.end;
      return { appointment, laneIndex };
    });
    return assignments.map((assignment) => ({ ...assignment, laneCount: laneEnds.length }));
  });
}
