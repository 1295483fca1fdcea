import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { RECORD_KINDS } from '../../components/recordKinds';
import type { DeskFileLinks } from '../../data/queries/deskFileLinks';
import type { StackNavigation } from '../../navigation/routes';
import { useFormatters } from '../../ui/FormattersContext';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { TextButton } from '../../ui/TextButton';

import { LINK_ROUTES } from './linkRoutes';

const MAX_PREVIEW_ROW_COUNT = 3;

interface LinkedSectionProps<Item> {
  tableName: keyof DeskFileLinks;
  deskFileId: string;
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
}

/** Shows the first items, or all of them if the table has no `listRoute`. */
export function LinkedSection<Item>({
  tableName,
  deskFileId,
  items,
  renderItem,
}: LinkedSectionProps<Item>): ReactNode {
  const { push } = useNavigation<StackNavigation>();
  const { formatNumber } = useFormatters();
  const { title, noun } = RECORD_KINDS[tableName];
  const { editorRoute, listRoute } = LINK_ROUTES[tableName];
  if (items.length === 0) return null;

  return (
    <Section
      title={title}
      detail={formatNumber(items.length)}
      trailing={
        <>
          {listRoute && items.length > MAX_PREVIEW_ROW_COUNT && (
            <TextButton
              label="See all"
              accessibilityLabel={`See all ${noun}s`}
              onPress={() => push(listRoute, { deskFileId })}
            />
          )}
          <TextButton
            label="Add"
            accessibilityLabel={`Add ${noun}`}
            onPress={() => push(editorRoute, { deskFileId })}
          />
        </>
      }
    >
      {listRoute ? (
        <RowGroup>{items.slice(0, MAX_PREVIEW_ROW_COUNT).map(renderItem)}</RowGroup>
      ) : (
        items.map(renderItem)
      )}
    </Section>
  );
}
