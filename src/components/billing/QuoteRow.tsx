import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecord, useRecordsSelector } from '../../data/hooks';
import { getQuoteBalance } from '../../data/queries/quoteQueries';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { formatPaymentProgress } from '../../domain/billing/quoteBalance';
import { getDeskFileTitle } from '../../domain/deskFileLabels';
import { getDatePart } from '../../domain/localDate';
import type { Quote } from '../../domain/schemas/quote';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../ui/FormattersContext';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';
import { StatusBadge } from '../StatusBadge';

interface QuoteRowProps {
  quote: Quote;
  /** For a list of one desk file's quotes. */
  isDeskFileHidden?: boolean;
  onPress: (quoteId: string) => void;
}

export const QuoteRow = memo(function QuoteRow({
  quote,
  isDeskFileHidden,
  onPress,
}: QuoteRowProps): ReactNode {
  const { id, title, status, createdAt, isSample } = quote;
  const today = useCurrentDate();
  const isNarrow = useIsNarrowLayout();
  const { formatMoney, formatRelativeDate } = useFormatters();
  const deskFile = useRecord('deskFiles', quote.deskFileId);
  const total = useRecordsSelector((records) => getQuoteBalance(records, id).total);
  const paymentProgress = useRecordsSelector((records) =>
    formatPaymentProgress(getQuoteBalance(records, id), status, formatMoney),
  );

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(
        !isDeskFileHidden && getDeskFileTitle(deskFile),
        paymentProgress ?? formatRelativeDate(getDatePart(createdAt), today),
      )}
      isSample={isSample}
      summary={
        <View style={isNarrow ? styles.inline : styles.stacked}>
          <Text weight="semibold" isTabular>
            {formatMoney(total)}
          </Text>
          <StatusBadge status={status} />
        </View>
      }
      onPress={() => onPress(id)}
    />
  );
});

const styles = StyleSheet.create({
  stacked: { alignItems: 'flex-end', gap: SPACING.xxs },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
