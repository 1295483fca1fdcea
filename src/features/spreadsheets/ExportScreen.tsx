import { useState, type ReactNode } from 'react';

import { RECORD_KINDS } from '../../components/recordKinds';
import { useRecords } from '../../data/hooks';
import { EXPORT_TABLE_NAMES, type ExportTableName } from '../../data/queries/exportQueries';
import { Banner } from '../../ui/Banner';
import { useFormatters } from '../../ui/FormattersContext';
import { IconTile } from '../../ui/IconTile';
import { OptionRow } from '../../ui/OptionRow';
import { RowGroup } from '../../ui/RowGroup';
import { DetailHeading } from '../../ui/screen/DetailHeading';
import { Screen } from '../../ui/screen/Screen';
import { ScrollContent } from '../../ui/screen/ScrollContent';
import { StackHeader } from '../../ui/screen/StackHeader';
import { Text } from '../../ui/Text';
import type { ToneName } from '../../ui/theme/colors';
import { SPACING } from '../../ui/theme/metrics';

import { ExportFooter } from './ExportFooter';

const ICON_TONES: Record<ExportTableName, ToneName> = {
  deskFiles: 'teal',
  appointments: 'blue',
  payments: 'amber',
  services: 'violet',
};

export function ExportScreen(): ReactNode {
  const records = useRecords();
  const { formatCount } = useFormatters();
  const [selectedTableName, setSelectedTableName] = useState<ExportTableName>('deskFiles');

  return (
    <Screen>
      <StackHeader title="Export" />
      <ScrollContent>
        <DetailHeading
          title="Choose what to export"
          subtitle="You get a CSV file for Excel, Numbers or Google Sheets."
        />
        <Banner
          kind="warning"
          message="The file isn't encrypted. Anyone who gets it can read it."
        />
        <RowGroup>
          {EXPORT_TABLE_NAMES.map((tableName) => {
            const { title, icon } = RECORD_KINDS[tableName];
            const rowCount = records[tableName].size;
            return (
              <OptionRow
                key={tableName}
                title={title}
                subtitle={rowCount > 0 ? formatCount(rowCount, 'row') : 'Nothing to export yet'}
                leading={<IconTile icon={icon} tone={ICON_TONES[tableName]} />}
                isSelected={tableName === selectedTableName}
                onPress={() => setSelectedTableName(tableName)}
              />
            );
          })}
        </RowGroup>
        <Text variant="secondary" color="textMuted" style={{ paddingHorizontal: SPACING.xs }}>
          Values like 00042 and +1 202 555 0142 start with an apostrophe, so that the spreadsheet
          keeps them as they are.
        </Text>
      </ScrollContent>
      <ExportFooter
        tableName={selectedTableName}
        isDisabled={records[selectedTableName].size === 0}
      />
    </Screen>
  );
}
