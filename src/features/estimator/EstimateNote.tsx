import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Estimate } from '../../domain/estimate';
import { formatExactSplit } from '../../domain/estimateLabels';
import { useFormatters } from '../../ui/FormattersContext';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/theme/typography';
import { createStylesHook } from '../../ui/theme/useTheme';
import { useAnnouncement } from '../../ui/useAnnouncement';

const DEPOSIT_WARNING = 'The deposit is more than the total';

/** The summary's last line: the deposit warning or the exact split, which exclude each other. */
export function EstimateNote({ estimate }: { estimate: Estimate }): ReactNode {
  const splitText = formatExactSplit(estimate, useFormatters());
  if (estimate.isDepositAboveTotal) return <DepositWarning />;
  if (splitText === null) return null;
  return (
    <Text variant="caption" color="heroAccent" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
      {`Exact split: ${splitText}`}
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.small,
    backgroundColor: tones.amber.soft,
  },
  warningText: { flex: 1 },
}));
