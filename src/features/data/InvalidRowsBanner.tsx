import type { ReactNode } from 'react';

import { useRecordsSelector } from '../../data/hooks';
import { Banner } from '../../ui/Banner';
import { useFormatters } from '../../ui/FormattersContext';

export function InvalidRowsBanner(): ReactNode {
  const invalidRowCount = useRecordsSelector((records) => records.invalidRowCount);
  const { formatCount } = useFormatters();
  if (invalidRowCount === 0) return null;

  return (
    <Banner
      kind="warning"
      message={`${formatCount(invalidRowCount, 'record')} couldn't be read. Unreadable records are hidden, but stay on this phone and in backups. An earlier backup may have a readable copy.`}
    />
  );
}
