import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useState, type ReactNode } from 'react';

import { useRecord } from '../../data/hooks';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { getDeskFileTitle } from '../../domain/deskFileLabels';
import { joinDetails } from '../../domain/text';
import type { ScreenProps } from '../../navigation/routes';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { NoMatchState } from '../../ui/NoMatchState';
import { Toolbar } from '../../ui/screen/Toolbar';
import { SearchField } from '../../ui/SearchField';

import { FollowUpList } from './FollowUpList';

/** The search field and the route's filter, above the follow-ups that match both. */
export function FilteredFollowUps({ route, navigation }: ScreenProps<'FollowUps'>): ReactNode {
  const today = useCurrentDate();
  const deskFile = useRecord('deskFiles', route.params?.deskFileId);
  const isDueOnly = route.params?.filter === 'Due';
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery);
  const filterLabel = joinDetails(
    isDueOnly && 'Due by today',
    deskFile && getDeskFileTitle(deskFile),
  );

  const clearFilter = (): void =>
    navigation.setParams({ filter: undefined, deskFileId: undefined });

  return (
    <>
      <Toolbar>
        <SearchField
          accessibilityLabel="Search follow-ups"
          placeholder="Title, note or desk file"
          value={typedQuery}
          onChangeText={setTypedQuery}
        />
        {filterLabel !== '' && (
          <ChipRow>
            <Chip
              label={filterLabel}
              icon={X}
              accessibilityLabel={`Clear filter: ${filterLabel}`}
              onPress={clearFilter}
            />
          </ChipRow>
        )}
      </Toolbar>
      <FollowUpList
        query={query}
        deskFileId={deskFile?.id}
        maxDueDate={isDueOnly ? today : undefined}
        noMatchState={
          <NoMatchState
            query={query}
            filterLabel={filterLabel}
            onClear={query.trim() ? () => setTypedQuery('') : clearFilter}
          />
        }
      />
    </>
  );
}
