import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { TodayMetrics } from '../../data/queries/todayMetrics';
import type { StackNavigation } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { useFormatters } from '../../ui/FormattersContext';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/theme/typography';
import { createStylesHook } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';

export const TotalsCard = memo(function TotalsCard({
  startDate,
  collectedTotal,
  openQuoteCount,
  openFollowUpCount,
}: Omit<TodayMetrics, 'statusCounts' | 'buckets'>): ReactNode {
  const styles = useStyles();
  const { navigate } = useNavigation<StackNavigation>();
  const totalText = useFormatters().formatMoney(collectedTotal);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`Collected: ${totalText}`}
        onPress={() => navigate('Payments', { startDate })}
        style={styles.collected}
      >
        <View style={styles.collectedTexts}>
          <Text variant="secondary" color="textMuted">
            Collected
          </Text>
          <Text variant="display" isTabular maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {totalText}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} />
      </Touchable>
      <View style={styles.counts}>
        <OpenCount
          singularLabel="Open quote"
          count={openQuoteCount}
          onPress={() => navigate('Quotes', { filter: 'Open' })}
        />
        <View style={styles.separator} />
        <OpenCount
          singularLabel="Open follow-up"
          count={openFollowUpCount}
          onPress={() => navigate('FollowUps', { filter: 'Due' })}
        />
      </View>
    </Card>
  );
});

interface OpenCountProps {
  singularLabel: string;
  count: number;
  onPress: () => void;
}

function OpenCount({ singularLabel, count, onPress }: OpenCountProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const pluralLabel = `${singularLabel}s`;
  const countText = useFormatters().formatNumber(count);
  return (
    <Touchable
      aria-label={`${pluralLabel}: ${countText}`}
      onPress={onPress}
      style={[styles.count, !isNarrow && styles.inlineCount]}
    >
      <Text variant="heading" isTabular>
        {countText}
      </Text>
      <Text variant="secondary" color="textMuted">
        {count === 1 ? singularLabel : pluralLabel}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { padding: 0 },
  collected: { flexDirection: 'row', alignItems: 'center', padding: SPACING.lg, paddingBottom: 13 },
  collectedTexts: { flex: 1 },
  counts: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
  separator: { width: 1, backgroundColor: colors.border },
  count: { flex: 1, paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
  inlineCount: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
}));
