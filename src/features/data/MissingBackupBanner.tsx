import type { ReactNode } from 'react';

import { useSettings } from '../../data/hooks';
import { Banner } from '../../ui/Banner';

/** Warns, before every record is replaced, about changes that no backup contains. */
export function MissingBackupBanner(): ReactNode {
  const { firstChangeSinceBackupAt } = useSettings();
  if (firstChangeSinceBackupAt === null) return null;

  return (
    <Banner
      kind="warning"
      message="Your latest changes aren't in any backup. To keep a copy, close this and back up first."
    />
  );
}
