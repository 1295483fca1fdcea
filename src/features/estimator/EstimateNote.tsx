import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Estimate } from '../../domain/billing/estimate';
import { formatExactSplit } from '../../domain/billing/estimateLabels';
import type { Formatters } from '../../domain/format/formatters';
import { ZERO_MONEY } from '../../domain/money';
import { useFormatters } from '../../ui/FormattersContext';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/theme/typography';
import { createStylesHook } from '../../ui/theme/useTheme';
import { useAnnouncement } from '../../ui/useAnnouncement';

const DEPOSIT_WARNING = 'The deposit is more than the total';

interface EstimateNoteProps {
  estimate: Estimate | null;
  hasInvalidInput: boolean;
}

function getNoteText(
  { estimate, hasInvalidInput }: EstimateNoteProps,
  formatters: Formatters,
): string {
  if (!estimate) return hasInvalidInput ? 'Check the values below' : 'Enter at least 1 visit';
  if (estimate.total === ZERO_MONEY) return 'Add a service or a line with its fee';
  if (estimate.balance === ZERO_MONEY) return 'The deposit covers the total';
  if (estimate.visitAmounts.length === 1) return 'The balance is paid in one visit';
  const splitText = formatExactSplit(estimate, formatters);
  return splitText === null ? 'The balance splits evenly' : `Exact split: ${splitText}`;
}

/** Always takes one line, so that a stepper below the summary does not move between two taps. */
export function EstimateNote(props: EstimateNoteProps): ReactNode {
  const formatters = useFormatters();
  if (props.estimate?.isDepositAboveTotal) return <DepositWarning />;
  return (
    <Text variant="caption" color="heroAccent" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
      {getNoteText(props, formatters)}
    </Text>
  );
}

function DepositWarning(): ReactNode {
  const styles = useStyles();
  useAnnouncement(DEPOSIT_WARNING);
  return (
    <View accessible role="alert" style={styles.warning}>
      <Icon icon={TriangleAlert} size={14} tone="amber" />
      <Text
        variant="caption"
        weight="semibold"
        tone="amber"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.warningText}
      >
        {DEPOSIT_WARNING}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  warning: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: -SPACING.xxs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.small,
    backgroundColor: tones.amber.soft,
  },
  warningText: { flexShrink: 1 },
}));
