import type { ReactNode } from 'react';

import { Card } from '../../ui/Card';
import { useFormatters } from '../../ui/FormattersContext';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';

const MAX_PREVIEW_ROW_COUNT = 3;

export function takePreviewRows<Item>(items: readonly Item[]): Item[] {
  return items.slice(0, MAX_PREVIEW_ROW_COUNT);
}

interface LinkedSectionProps {
  title: string;
  /** A lowercase singular noun. */
  recordKind: string;
  recordCount: number;
  children: ReactNode;
  onAdd: () => void;
  /** Offered when `recordCount` exceeds MAX_PREVIEW_ROW_COUNT. */
  onSeeAll?: () => void;
}

export function LinkedSection({
  title,
  recordKind,
  recordCount,
  children,
  onAdd,
  onSeeAll,
}: LinkedSectionProps): ReactNode {
  const { formatNumber } = useFormatters();
  return (
    <Section
      title={title}
      detail={recordCount > 0 ? formatNumber(recordCount) : undefined}
      trailing={
        <>
          {onSeeAll && recordCount > MAX_PREVIEW_ROW_COUNT && (
            <TextButton
              label="See all"
              accessibilityLabel={`See all ${recordKind}s`}
              onPress={onSeeAll}
            />
          )}
          <TextButton label="Add" accessibilityLabel={`Add ${recordKind}`} onPress={onAdd} />
        </>
      }
    >
      {recordCount > 0 ? (
        children
      ) : (
        <Card>
          <Text variant="secondary" color="textMuted">{`No ${recordKind}s on this file`}</Text>
        </Card>
      )}
    </Section>
  );
}
