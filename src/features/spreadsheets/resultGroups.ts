import type { RowResult } from '../../domain/csv/rowResults';

export const RESULT_GROUP_NAMES = ['New', 'Already here', 'To check'] as const;

export type ResultGroupName = (typeof RESULT_GROUP_NAMES)[number];
export type ResultGroups<Fields> = Record<ResultGroupName, RowResult<Fields>[]>;

/** A new row with an issue is in two groups. */
export function groupResults<Fields>(results: readonly RowResult<Fields>[]): ResultGroups<Fields> {
  return {
    New: results.filter(({ status }) => status === 'new'),
    'Already here': results.filter(({ status }) => status === 'existing'),
    'To check': results.filter(({ issues }) => issues.length > 0),
  };
}
