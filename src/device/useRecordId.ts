import { useState } from 'react';

import { useDevice } from './DeviceContext';

/** Returns `existingId`, or an id created once per mount, so that a retried save adds no record. */
export function useRecordId(existingId?: string): string {
  const { createId } = useDevice();
  const [newId] = useState(createId);
  return existingId ?? newId;
}
