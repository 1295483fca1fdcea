import type { ReactNode } from 'react';

import { Screen } from '../ui/screen/Screen';
import { ScrollContent } from '../ui/screen/ScrollContent';
import { StackHeader } from '../ui/screen/StackHeader';
import { TabHeader } from '../ui/screen/TabHeader';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonRows } from '../ui/SkeletonRows';
import { RADII } from '../ui/theme/metrics';

import { TABS } from './tabs';

/** Replaces the screen of `routeName` until the records that it reads have loaded. */
export function LoadingScreen({ routeName }: { routeName: string }): ReactNode {
  const tab = TABS.find(({ rootName }) => rootName === routeName);
  return (
    <Screen>
      {tab ? (
        <TabHeader title={tab.label} overline="Opening your records…" />
      ) : (
        <StackHeader title="Opening…" />
      )}
      <ScrollContent>
        <Skeleton height={routeName === 'Today' ? 214 : 48} borderRadius={RADII.card} />
        <SkeletonRows rowCount={6} />
      </ScrollContent>
    </Screen>
  );
}
