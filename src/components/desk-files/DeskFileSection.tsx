import type { ReactNode } from 'react';

import type { DeskFile } from '../../domain/schemas/deskFile';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';

import { DeskFileContactRow } from './DeskFileContactRow';

interface DeskFileSectionProps {
  deskFile: DeskFile;
  onPress: (deskFileId: string) => void;
}

export function DeskFileSection(props: DeskFileSectionProps): ReactNode {
  return (
    <Section title="Desk file">
      <RowGroup>
        <DeskFileContactRow {...props} hasCallButton />
      </RowGroup>
    </Section>
  );
}
