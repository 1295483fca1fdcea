import { Fragment, type ReactNode } from 'react';

import type { Progress } from '../../domain/batches';
import { useFormatters } from '../../ui/FormattersContext';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { SkeletonRows } from '../../ui/SkeletonRows';
import { TextButton } from '../../ui/TextButton';

import { IssueRow } from './IssueRow';
import type { ResultGroupName, ResultGroups } from './resultGroups';

const ROWS_PER_GROUP = 3;

interface ImportPreviewProps<Fields> {
  /** Null while the rows are being checked. */
  groups: ResultGroups<Fields> | null;
  progress: Progress | null;
  renderRecord: (fields: Fields) => ReactNode;
  onOpenGroup: (groupName: ResultGroupName) => void;
}

/** The first issues, then the first records. */
export function ImportPreview<Fields>({
  groups,
  progress,
  renderRecord,
  onOpenGroup,
}: ImportPreviewProps<Fields>): ReactNode {
  const { formatNumber } = useFormatters();

  if (!groups) {
    const progressText =
      progress &&
      `Checked ${formatNumber(progress.completedCount)} of ${formatNumber(progress.totalCount)}`;
    return (
      <Section title="Preview" trailing={progressText}>
        <SkeletonRows rowCount={ROWS_PER_GROUP} />
      </Section>
    );
  }

  const recordGroupName = groups.New.length > 0 ? 'New' : 'Already here';
  const firstGroupName = groups['To check'].length > 0 ? 'To check' : recordGroupName;
  return (
    <Section
      title="Preview"
      trailing={<TextButton label="See all" onPress={() => onOpenGroup(firstGroupName)} />}
    >
      <RowGroup>
        {groups['To check'].slice(0, ROWS_PER_GROUP).map((result) => (
          <IssueRow key={result.rowNumber} result={result} />
        ))}
        {groups[recordGroupName].slice(0, ROWS_PER_GROUP).map((result) => (
          <Fragment key={result.rowNumber}>
            {result.status !== 'skipped' && renderRecord(result.fields)}
          </Fragment>
        ))}
      </RowGroup>
    </Section>
  );
}
