import type { ReactNode } from 'react';

import { DeskFileContactRow } from './DeskFileContactRow';
import type { DeskFile } from '../domain/schemas/deskFile';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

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
