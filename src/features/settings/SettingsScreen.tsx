import type { ReactNode } from 'react';

import { Screen } from '../../ui/screen/Screen';
import { ScrollContent } from '../../ui/screen/ScrollContent';
import { StackHeader } from '../../ui/screen/StackHeader';

import { ChairsSection } from './ChairsSection';
import { ClosedDatesSection } from './ClosedDatesSection';
import { OpeningHoursSection } from './OpeningHoursSection';
import { PracticeSection } from './PracticeSection';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Settings" />
      <ScrollContent>
        <PracticeSection />
        <ChairsSection />
        <OpeningHoursSection />
        <ClosedDatesSection />
      </ScrollContent>
    </Screen>
  );
}
