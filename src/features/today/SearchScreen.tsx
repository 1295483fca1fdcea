import type { ReactNode } from 'react';

import { Screen } from '../../ui/screen/Screen';
import { StackHeader } from '../../ui/screen/StackHeader';

export function SearchScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Search" />
    </Screen>
  );
}
