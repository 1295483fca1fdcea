import type { ComponentProps, ReactNode } from 'react';

import { CardSegment } from './CardSegment';
import { VirtualList } from './VirtualList';

type CardListProps<Item> = Omit<ComponentProps<typeof VirtualList<Item>>, 'data' | 'renderItem'> & {
  data: readonly Item[];
  renderRow: (item: Item) => ReactNode;
};

/** A VirtualList whose rows form one card. */
export function CardList<Item>({ renderRow, ...props }: CardListProps<Item>): ReactNode {
  return (
    <VirtualList
      {...props}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === props.data.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
    />
  );
}
