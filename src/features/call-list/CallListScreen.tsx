import type { ReactNode } from 'react';

import { Screen } from '../../ui/screen/Screen';
import { StackHeader } from '../../ui/screen/StackHeader';

export function CallListScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="CallList" />
    </Screen>
  );
}
