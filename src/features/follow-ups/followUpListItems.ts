import type { FollowUpSections } from '../../data/queries/followUpSections';
import type { FollowUp } from '../../domain/schemas/followUp';

export type FollowUpListItem = { key: string } & (
  | { kind: 'header'; title: string; count: number }
  | { kind: 'row'; followUp: FollowUp; isFirst: boolean; isLast: boolean }
  | { kind: 'emptySection' }
);

function buildRowItems(followUps: readonly FollowUp[]): FollowUpListItem[] {
  return followUps.map((followUp, index) => ({
    key: followUp.id,
    kind: 'row',
    followUp,
    isFirst: index === 0,
    isLast: index === followUps.length - 1,
  }));
}

/** Returns no items if both sections are empty. */
export function buildFollowUpListItems({
  openFollowUps,
  doneFollowUps,
  doneCount,
}: FollowUpSections): FollowUpListItem[] {
  const openCount = openFollowUps.length;
  if (openCount + doneCount === 0) return [];

  const items: FollowUpListItem[] = [
    { key: 'open', kind: 'header', title: 'Open', count: openCount },
    ...buildRowItems(openFollowUps),
  ];
  if (openCount === 0) items.push({ key: 'emptySection', kind: 'emptySection' });
  if (doneCount > 0) items.push({ key: 'done', kind: 'header', title: 'Done', count: doneCount });
  return [...items, ...buildRowItems(doneFollowUps)];
}
