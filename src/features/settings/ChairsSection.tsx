import Armchair from 'lucide-react-native/icons/armchair';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { useRecords } from '../../data/hooks';
import { listChairs } from '../../data/queries/chairQueries';
import type { Chair } from '../../domain/schemas/chair';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { TextButton } from '../../ui/TextButton';

import { ChairSheet } from './ChairSheet';
import { DeleteChairSheet } from './DeleteChairSheet';

type OpenSheet = { kind: 'editor'; chair?: Chair } | { kind: 'deletion'; chair: Chair };

export function ChairsSection(): ReactNode {
  const chairs = listChairs(useRecords());
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Section
      title="Chairs"
      trailing={
        <TextButton
          label="Add"
          accessibilityLabel="Add chair"
          onPress={() => setOpenSheet({ kind: 'editor' })}
        />
      }
    >
      <RowGroup isAnimated>
        {chairs.map((chair) => (
          <ListRow
            key={chair.id}
            title={chair.name}
            accessibilityLabel={`Rename ${chair.name}`}
            leading={<IconTile icon={Armchair} />}
            trailing={<Icon icon={Pencil} size={18} />}
            trailingControls={
              chairs.length > 1 && (
                <IconButton
                  icon={Trash}
                  iconSize={18}
                  variant="muted"
                  accessibilityLabel={`Delete ${chair.name}`}
                  onPress={() => setOpenSheet({ kind: 'deletion', chair })}
                />
              )
            }
            onPress={() => setOpenSheet({ kind: 'editor', chair })}
          />
        ))}
      </RowGroup>
      {openSheet?.kind === 'editor' && <ChairSheet chair={openSheet.chair} onClose={closeSheet} />}
      {openSheet?.kind === 'deletion' && (
        <DeleteChairSheet chair={openSheet.chair} onClose={closeSheet} />
      )}
    </Section>
  );
}
