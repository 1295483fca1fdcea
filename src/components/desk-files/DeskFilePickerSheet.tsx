import UserPlus from 'lucide-react-native/icons/user-plus';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';

import { useHasLoaded, useRecords } from '../../data/hooks';
import { searchDeskFiles } from '../../data/queries/deskFileQueries';
import { Button } from '../../ui/Button';
import { CardList } from '../../ui/CardList';
import { NoMatchState } from '../../ui/NoMatchState';
import { Toolbar } from '../../ui/screen/Toolbar';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/sheet/Sheet';
import { SkeletonRows } from '../../ui/SkeletonRows';

import { DeskFileContactRow } from './DeskFileContactRow';
import { NewDeskFileSheet } from './NewDeskFileSheet';
import { NoDeskFilesState } from './NoDeskFilesState';

interface DeskFilePickerSheetProps {
  onSelect: (deskFileId: string) => void;
  onClose: () => void;
}

/** Searches the desk files, or creates one without leaving the current form. */
export function DeskFilePickerSheet({ onSelect, onClose }: DeskFilePickerSheetProps): ReactNode {
  const hasLoadedDeskFiles = useHasLoaded('deskFiles');
  return (
    <Sheet title="Choose a desk file" isFullHeight onClose={onClose}>
      {hasLoadedDeskFiles ? (
        <DeskFileSearch onSelect={onSelect} />
      ) : (
        <Toolbar>
          <SkeletonRows rowCount={6} />
        </Toolbar>
      )}
    </Sheet>
  );
}

function DeskFileSearch({ onSelect }: Pick<DeskFilePickerSheetProps, 'onSelect'>): ReactNode {
  const records = useRecords();
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const deferredQuery = useDeferredValue(query);
  const deskFiles = useMemo(
    () => searchDeskFiles(records, deferredQuery),
    [records, deferredQuery],
  );

  return (
    <>
      <Toolbar>
        <SearchField
          accessibilityLabel="Search desk files"
          placeholder="Name, code or phone"
          autoFocus
          value={query}
          onChangeText={setQuery}
        />
        <Button
          label="New desk file"
          icon={UserPlus}
          variant="soft"
          onPress={() => setIsCreating(true)}
        />
      </Toolbar>
      <CardList
        data={deskFiles}
        scrollResetKey={deferredQuery}
        keyExtractor={({ id }) => id}
        renderRow={(deskFile) => <DeskFileContactRow deskFile={deskFile} onPress={onSelect} />}
        ListEmptyComponent={
          records.deskFiles.size === 0 ? (
            <NoDeskFilesState />
          ) : (
            <NoMatchState query={deferredQuery} onClear={() => setQuery('')} />
          )
        }
      />
      {isCreating && (
        <NewDeskFileSheet query={query} onCreate={onSelect} onClose={() => setIsCreating(false)} />
      )}
    </>
  );
}
