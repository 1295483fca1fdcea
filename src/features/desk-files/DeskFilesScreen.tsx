import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useRef, type ReactNode } from 'react';

import { NoDeskFilesState } from '../../components/desk-files/NoDeskFilesState';
import { useRecords } from '../../data/hooks';
import {
  DESK_FILE_FILTERS,
  listDeskFiles,
  type DeskFileFilter,
} from '../../data/queries/deskFileQueries';
import { hasLoaded } from '../../data/records/Records';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import type { DeskFile } from '../../domain/schemas/deskFile';
import type { ScreenProps } from '../../navigation/routes';
import { useRecordNavigation } from '../../navigation/useRecordNavigation';
import { Button } from '../../ui/Button';
import { CardList } from '../../ui/CardList';
import { ChoiceChips } from '../../ui/ChoiceChips';
import { FloatingAddButton } from '../../ui/FloatingAddButton';
import { useFormatters } from '../../ui/FormattersContext';
import { NoMatchState } from '../../ui/NoMatchState';
import { Screen } from '../../ui/screen/Screen';
import { ScrollContent } from '../../ui/screen/ScrollContent';
import { TabHeader } from '../../ui/screen/TabHeader';
import { Toolbar } from '../../ui/screen/Toolbar';
import { SearchField } from '../../ui/SearchField';
import { SkeletonRows } from '../../ui/SkeletonRows';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';
import { useListCriteria } from '../../ui/useListCriteria';

import { DeskFileRow } from './DeskFileRow';

export function DeskFilesScreen({ navigation }: ScreenProps<'DeskFiles'>): ReactNode {
  const { formatCount } = useFormatters();
  const deskFileCount = useRecords().deskFiles.size;

  const openEditor = (): void => navigation.navigate('DeskFileEditor');

  return (
    <Screen>
      <TabHeader title="Desk Files" overline={formatCount(deskFileCount, 'file')} />
      {deskFileCount > 0 ? (
        <DeskFileList />
      ) : (
        <ScrollContent hasFloatingButton>
          <NoDeskFilesState>
            <Button label="Add desk file" icon={Plus} onPress={openEditor} />
            <Button
              label="Import from a spreadsheet"
              variant="plain"
              isCompact
              onPress={() => navigation.navigate('Import')}
            />
          </NoDeskFilesState>
        </ScrollContent>
      )}
      <FloatingAddButton label="New desk file" onPress={openEditor} />
    </Screen>
  );
}

function DeskFileList(): ReactNode {
  const { openDeskFile } = useRecordNavigation();
  const records = useRecords();
  const today = useCurrentDate();
  const isNarrow = useIsNarrowLayout();
  const { query, filter, ...criteria } = useListCriteria<DeskFileFilter>();
  const listRef = useRef<FlashListRef<DeskFile>>(null);
  useScrollToTop(listRef);

  // The filters read appointments and follow-ups, which load after the desk files.
  const isLoading = filter !== 'All' && !hasLoaded(records, 'history');
  const deskFiles = useMemo(
    () => (isLoading ? [] : listDeskFiles(records, { query, filter, today })),
    [isLoading, records, query, filter, today],
  );

  return (
    <>
      <Toolbar>
        <SearchField
          accessibilityLabel="Search desk files"
          placeholder={isNarrow ? 'Name, code or phone' : 'Code, name, phone, email or notes'}
          {...criteria.searchFieldProps}
        />
        <ChoiceChips options={DESK_FILE_FILTERS} {...criteria.filterChipsProps} />
      </Toolbar>
      <CardList
        ref={listRef}
        data={deskFiles}
        scrollResetKey={criteria.scrollResetKey}
        keyExtractor={({ id }) => id}
        renderRow={(deskFile) => <DeskFileRow deskFile={deskFile} onPress={openDeskFile} />}
        ListEmptyComponent={
          isLoading ? (
            <SkeletonRows rowCount={6} />
          ) : (
            <NoMatchState
              query={query}
              filterLabel={criteria.activeFilter}
              onClear={criteria.clearCriteria}
            />
          )
        }
      />
    </>
  );
}
