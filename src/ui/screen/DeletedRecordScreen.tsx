import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';
import { capitalize } from 'remeda';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { StackHeader } from './StackHeader';

// This screen also renders while DeleteButton leaves it. The delay outlasts that transition.
const ENTERING = FadeIn.delay(400);

/** `recordKind` is a lowercase noun, such as "desk file". */
export function DeletedRecordScreen({ recordKind }: { recordKind: string }): ReactNode {
  const { goBack } = useNavigation();
  return (
    <Screen>
      <StackHeader title={capitalize(recordKind)} />
      <ScrollContent>
        <Animated.View entering={ENTERING}>
          <EmptyState
            icon={Trash}
            tone="gray"
            title={`This ${recordKind} was deleted`}
            message="It is no longer on this phone."
          >
            <Button label="Go back" onPress={goBack} />
          </EmptyState>
        </Animated.View>
      </ScrollContent>
    </Screen>
  );
}
