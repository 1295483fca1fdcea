import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useRecordsSelector } from '../../data/hooks';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FloatingAddButton } from '../../ui/FloatingAddButton';
import { Screen } from '../../ui/screen/Screen';
import { ScrollContent } from '../../ui/screen/ScrollContent';
import { StackHeader } from '../../ui/screen/StackHeader';

import { FilteredFollowUps } from './FilteredFollowUps';

export function FollowUpsScreen({ route, navigation }: ScreenProps<'FollowUps'>): ReactNode {
  const hasFollowUps = useRecordsSelector(({ followUps }) => followUps.size > 0);
  const openNewFollowUp = (): void =>
    navigation.navigate('FollowUpEditor', { deskFileId: route.params?.deskFileId });

  return (
    <Screen>
      <StackHeader title="Follow-ups" />
      {hasFollowUps ? (
        <FilteredFollowUps route={route} navigation={navigation} />
      ) : (
        <ScrollContent hasFloatingButton>
          <EmptyState
            icon={ListChecks}
            title="No follow-ups yet"
            message="Note a call to return or a task to do, and it shows up on Today."
          >
            <Button label="Add follow-up" icon={Plus} onPress={openNewFollowUp} />
          </EmptyState>
        </ScrollContent>
      )}
      <FloatingAddButton label="New follow-up" onPress={openNewFollowUp} />
    </Screen>
  );
}
