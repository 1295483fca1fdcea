import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getAgendaItemKey, type AgendaItem } from './agendaItems';
import { AgendaItemView } from './AgendaItemView';
import { useAgendaItems } from './useAgendaItems';
import type { LocalDate } from '../../domain/localDate';
import type { AppointmentStatus } from '../../domain/schemas/appointment';
import { FLOATING_BUTTON_CLEARANCE } from '../../ui/FloatingAddButton';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { VirtualList } from '../../ui/VirtualList';

// Holds the visible rows in position while earlier days are inserted above them.
const ANCHORED_CONTENT = { disabled: false };
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 60 };
/** A day's header and one row. */
const MIN_DAY_HEIGHT = 108;

interface AgendaListProps {
  /** Read on mount only. */
  initialDate: LocalDate;
  status: AppointmentStatus | undefined;
  onScrollToDate: (date: LocalDate) => void;
}

export function AgendaList({ initialDate, status, onScrollToDate }: AgendaListProps): ReactNode {
  const [anchorDate] = useState(initialDate);
  const [listHeight, setListHeight] = useState(useWindowDimensions().height);
  const { items, hasLaterDays, loadEarlierDays, loadLaterDays } = useAgendaItems(
    anchorDate,
    status,
  );
  const renderItem = useCallback<ListRenderItem<AgendaItem>>(
    ({ item }) => <AgendaItemView item={item} status={status} />,
    [status],
  );

  // The footer is tall enough for the last day to scroll to the top of the list.
  const footerHeight = listHeight - FLOATING_BUTTON_CLEARANCE - MIN_DAY_HEIGHT;

  return (
    <View
      style={styles.list}
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height || listHeight)}
    >
      <VirtualList
        testID="agenda-list"
        data={items}
        renderItem={renderItem}
        keyExtractor={getAgendaItemKey}
        getItemType={({ kind }) => kind}
        initialScrollIndex={items.findIndex(({ date }) => date === anchorDate)}
        maintainVisibleContentPosition={ANCHORED_CONTENT}
        onStartReached={loadEarlierDays}
        onStartReachedThreshold={1.5}
        onEndReached={loadLaterDays}
        onEndReachedThreshold={1.5}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems: [firstToken] }) => {
          // The report is delayed, so `item` is undefined if the list has since become shorter.
          if (firstToken?.item) onScrollToDate(firstToken.item.date);
        }}
        showsVerticalScrollIndicator={false}
        ListFooterComponent={
          <View style={[styles.footer, { minHeight: footerHeight }]}>
            {!hasLaterDays && (
              <Text variant="secondary" color="textMuted" style={styles.footerText}>
                {status ? `Nothing later under “${status}”` : 'No later appointments'}
              </Text>
            )}
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  footer: { paddingTop: SPACING.xxl },
  footerText: { textAlign: 'center' },
});
