import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';

import { CardList } from '../../ui/CardList';
import { ChoiceChips } from '../../ui/ChoiceChips';
import { EmptyState } from '../../ui/EmptyState';
import { useFormatters } from '../../ui/FormattersContext';
import { Toolbar } from '../../ui/screen/Toolbar';
import { Sheet } from '../../ui/sheet/Sheet';

import { IssueRow } from './IssueRow';
import { RESULT_GROUP_NAMES, type ResultGroupName, type ResultGroups } from './resultGroups';

const GROUP_TEXTS = {
  New: { subtitle: 'These will be added.', emptyMessage: 'This file adds nothing.' },
  'Already here': {
    subtitle: 'These stay as they are.',
    emptyMessage: 'No row of this file is on the phone yet.',
  },
  'To check': {
    subtitle: 'Fix these in the file first, or import as shown.',
    emptyMessage: 'No row of this file has a problem.',
  },
};

interface ImportRowsSheetProps<Fields> {
  groups: ResultGroups<Fields>;
  initialGroupName: ResultGroupName;
  renderRecord: (fields: Fields) => ReactNode;
  onClose: () => void;
}

export function ImportRowsSheet<Fields>({
  groups,
  initialGroupName,
  renderRecord,
  onClose,
}: ImportRowsSheetProps<Fields>): ReactNode {
  const { formatNumber } = useFormatters();
  const [groupName, setGroupName] = useState(initialGroupName);
  const results = groups[groupName];
  const { subtitle, emptyMessage } = GROUP_TEXTS[groupName];

  return (
    <Sheet title="All rows" subtitle={subtitle} isFullHeight onClose={onClose}>
      <Toolbar>
        <ChoiceChips
          options={RESULT_GROUP_NAMES}
          value={groupName}
          getLabel={(name) => `${name} ${formatNumber(groups[name].length)}`}
          onChange={setGroupName}
        />
      </Toolbar>
      <CardList
        key={groupName}
        data={results}
        keyExtractor={({ rowNumber }) => String(rowNumber)}
        renderRow={(result) =>
          groupName === 'To check' || result.status === 'skipped' ? (
            <IssueRow result={result} />
          ) : (
            renderRecord(result.fields)
          )
        }
        ListEmptyComponent={<EmptyState icon={Check} title="No rows" message={emptyMessage} />}
      />
    </Sheet>
  );
}
