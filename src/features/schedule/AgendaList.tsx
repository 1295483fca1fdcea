import type { ListRenderItem, ViewToken } from '@shopify/flash-list';
import { useCallback, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { LocalDate } from '../../domain/localDate';
import type { AppointmentStatus } from '../../domain/schemas/appointment';
import { FLOATING_BUTTON_CLEARANCE } from '../../ui/FloatingAddButton';
import { VirtualList } from '../../ui/VirtualList';

import { AgendaBoundary } from './AgendaBoundary';
import { findTrailingHeaderIndex, getAgendaItemKey, type AgendaItem } from './agendaItems';
import { AgendaItemView } from './AgendaItemView';
import { useAgendaItems } from './useAgendaItems';

// Holds the visible rows in position while earlier days are inserted above them.
const ANCHORED_CONTENT = { disabled: false };
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 60 };
/** A day's header and one row. */
const MIN_DAY_HEIGHT = 108;
const TRAILING_ITEM_COUNT = 6;

interface AgendaListProps {
  /** Read on mount only. */
  initialDate: LocalDate;
  status: AppointmentStatus | undefined;
  onScrollToDate: (date: LocalDate) => void;
}

export function AgendaList({ initialDate, status, onScrollToDate }: AgendaListProps): ReactNode {
  const [anchorDate] = useState(initialDate);
  const [height, setHeight] = useState(useWindowDimensions().height);
  const { items, hasEarlierDays, hasLaterDays, loadEarlierDays, loadLaterDays } = useAgendaItems(
    anchorDate,
    status,
  );
  const renderItem = useCallback<ListRenderItem<AgendaItem>>(
    ({ item }) => <AgendaItemView item={item} status={status} />,
    [status],
  );

  // If every match is before the anchor date, the list opens with the latest ones in view.
  const hasOnlyEarlierMatches = status !== undefined && items.at(-1)?.kind === 'emptyDay';
  const initialScrollIndex = hasOnlyEarlierMatches
    ? findTrailingHeaderIndex(items, TRAILING_ITEM_COUNT)
    : items.findIndex(({ date }) => date === anchorDate);

  // FlashList delays its report, so an `item` is undefined if the list has since become shorter.
  function reportVisibleDate([firstToken]: ViewToken<AgendaItem | undefined>[]): void {
    if (!firstToken?.item) return;
    const isAnchorKept =
      hasOnlyEarlierMatches && items.includes(firstToken.item, initialScrollIndex);
    onScrollToDate(isAnchorKept ? anchorDate : firstToken.item.date);
  }

  // The footer is tall enough for the last day to scroll to the top of the list.
  const footerHeight = height - FLOATING_BUTTON_CLEARANCE - MIN_DAY_HEIGHT;
  const itemNoun = status ? 'matches' : 'appointments';

  return (
    <VirtualList
      testID="agenda-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={getAgendaItemKey}
      getItemType={({ kind }) => kind}
      initialScrollIndex={initialScrollIndex}
      maintainVisibleContentPosition={ANCHORED_CONTENT}
      onStartReached={loadEarlierDays}
      onStartReachedThreshold={1.5}
      onEndReached={loadLaterDays}
      onEndReachedThreshold={1.5}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems }) => reportVisibleDate(viewableItems)}
      showsVerticalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      ListHeaderComponent={
        <AgendaBoundary hasMoreDays={hasEarlierDays} message={`No earlier ${itemNoun}`} />
      }
      ListFooterComponent={
        <AgendaBoundary hasMoreDays={hasLaterDays} message={`No later ${itemNoun}`} />
      }
      ListFooterComponentStyle={{ minHeight: footerHeight }}
    />
  );
}
