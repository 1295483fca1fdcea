import { sortBy } from 'remeda';

import { DEFAULT_CHAIR, type ChairList } from '../../domain/availability/chairs';
import type { Records } from '../records/Records';

export function listChairs(records: Records): ChairList {
  const [firstChair = DEFAULT_CHAIR, ...otherChairs] = sortBy(
    [...records.chairs.values()],
    (chair) => chair.sortIndex,
  );
  return [firstChair, ...otherChairs];
}
