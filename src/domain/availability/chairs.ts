import type { Chair } from '../schemas/chair';

/** The practice's chairs in display order. There is always at least one. */
export type ChairList = readonly [Chair, ...Chair[]];

/** The only chair of a practice that has stored none. */
export const DEFAULT_CHAIR: Chair = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Chair 1',
  sortIndex: 0,
};

/** A null or unknown `chairId` counts as the first chair. */
export function resolveChair(chairs: ChairList, chairId: string | null): Chair {
  return chairs.find((chair) => chair.id === chairId) ?? chairs[0];
}

/** Returns null in a practice with one chair, where screens do not mention chairs. */
export function getChairLabel(chairs: ChairList, chairId: string | null): string | null {
  return chairs.length > 1 ? resolveChair(chairs, chairId).name : null;
}
