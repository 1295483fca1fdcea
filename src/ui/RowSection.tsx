import type { ReactElement, ReactNode } from 'react';

import { Card } from './Card';
import { RowGroup } from './RowGroup';
import { Section } from './Section';
import type { SectionHeaderProps } from './SectionHeader';
import { Text } from './Text';

interface RowSectionProps extends SectionHeaderProps {
  /** Replaces the rows if there are none. Without it, such a section is omitted. */
  emptyMessage?: string;
  children: ReactElement[];
}

/** A heading above a card of a few rows. */
export function RowSection({
  emptyMessage,
  children: rows,
  ...header
}: RowSectionProps): ReactNode {
  if (rows.length === 0 && emptyMessage === undefined) return null;

  return (
    <Section {...header}>
      {rows.length > 0 ? (
        <RowGroup isAnimated>{rows}</RowGroup>
      ) : (
        <Card>
          <Text variant="secondary" color="textMuted">
            {emptyMessage}
          </Text>
        </Card>
      )}
    </Section>
  );
}
