import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { capitalize, keys } from 'remeda';

import { RECORD_KINDS } from '../../components/recordKinds';
import type { DeskFileLinks } from '../../data/queries/deskFileLinks';
import type { StackNavigation } from '../../navigation/routes';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';

import { LINK_ROUTES } from './linkRoutes';

interface AddRecordSectionProps {
  deskFileId: string;
  links: DeskFileLinks;
}

/** Has a row for each table in which the desk file has no record. */
export function AddRecordSection({ deskFileId, links }: AddRecordSectionProps): ReactNode {
  const { push } = useNavigation<StackNavigation>();
  const emptyTableNames = keys(LINK_ROUTES).filter((tableName) => links[tableName].length === 0);
  if (emptyTableNames.length === 0) return null;

  return (
    <Section title="Add to this file">
      <RowGroup>
        {emptyTableNames.map((tableName) => {
          const { noun, icon } = RECORD_KINDS[tableName];
          return (
            <ListRow
              key={tableName}
              title={capitalize(noun)}
              accessibilityLabel={`Add ${noun}`}
              leading={<IconTile icon={icon} />}
              trailing={<Icon icon={Plus} color="primary" />}
              onPress={() => push(LINK_ROUTES[tableName].editorRoute, { deskFileId })}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
