import type { PropsWithChildren, ReactNode } from 'react';

import { useFormatters } from '../../ui/FormattersContext';
import { Section } from '../../ui/Section';
import { TextButton } from '../../ui/TextButton';

interface PreviewSectionProps extends PropsWithChildren {
  title: string;
  /** The length of the whole list. The section is hidden if it is 0. */
  totalCount: number;
  onSeeAll: () => void;
}

/** The first rows of a list, with a link to all of it. */
export function PreviewSection({
  title,
  totalCount,
  onSeeAll,
  children,
}: PreviewSectionProps): ReactNode {
  const { formatNumber } = useFormatters();
  if (totalCount === 0) return null;
  return (
    <Section
      title={title}
      detail={formatNumber(totalCount)}
      trailing={
        <TextButton label="See all" accessibilityLabel={`See all: ${title}`} onPress={onSeeAll} />
      }
    >
      {children}
    </Section>
  );
}
