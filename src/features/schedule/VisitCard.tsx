import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import LogIn from 'lucide-react-native/icons/log-in';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { STATUS_TONES } from '../../components/StatusBadge';
import { useRecord } from '../../data/hooks';
import { getDurationMinutes } from '../../domain/availability/timeSlot';
import { getDeskFileTitle } from '../../domain/deskFileLabels';
import { getTimePart } from '../../domain/localDate';
import type { Appointment, AppointmentStatus } from '../../domain/schemas/appointment';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../ui/FormattersContext';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme/metrics';
import { TEXT_STYLES } from '../../ui/theme/typography';
import { useTheme } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';
import { useFontScale } from '../../ui/useFontScale';

const VERTICAL_PADDING = 5;
const LINE_GAP = 1;
// The time axis is stretched under a shorter visit, so its position does not show its start.
const MIN_UNSTRETCHED_MINUTES = 30;

// Replaces the status line in a card that is too low for it.
const STATUS_ICONS: Partial<Record<AppointmentStatus, LucideIcon>> = {
  Scheduled: Clock,
  Confirmed: Check,
  'Checked In': LogIn,
  Completed: CheckCheck,
};

interface VisitCardProps {
  appointment: Appointment;
  chairLabel: string | null;
  height: number;
  /** Omits the start time, and lets the name wrap. */
  isNarrow: boolean;
  onPress: (appointmentId: string) => void;
}

/** Shows the name and the title, and the start and the status if `height` has a third line. */
export const VisitCard = memo(function VisitCard({
  appointment,
  chairLabel,
  height,
  isNarrow,
  onPress,
}: VisitCardProps): ReactNode {
  const { id, title, start, end, status, isSample } = appointment;
  const { tones } = useTheme();
  const deskFile = useRecord('deskFiles', appointment.deskFileId);
  const { formatTimeParts, formatTimeRange } = useFormatters();
  const timeText = formatTimeRange(start, end);
  const { clockTime } = formatTimeParts(getTimePart(start));
  const isStretched = getDurationMinutes(appointment) < MIN_UNSTRETCHED_MINUTES;
  const lineHeight = TEXT_STYLES.caption.lineHeight * useFontScale() + LINE_GAP;
  const lineCount = Math.floor((height - 2 * VERTICAL_PADDING) / lineHeight);
  const tone = STATUS_TONES[status];
  const statusIcon = lineCount < 3 ? STATUS_ICONS[status] : undefined;
  const deskFileTitle = getDeskFileTitle(deskFile);
  const [heading, subheading] = deskFile ? [deskFileTitle, title] : [title, deskFileTitle];

  return (
    <Touchable
      aria-label={[heading, subheading, timeText, chairLabel, status].filter(Boolean).join(', ')}
      onPress={() => onPress(id)}
      style={[styles.card, { backgroundColor: tones[tone].soft }]}
    >
      <Text
        variant="caption"
        weight="semibold"
        numberOfLines={isNarrow && lineCount >= 4 ? 2 : 1}
        style={styles.heading}
      >
        {heading}
      </Text>
      <View style={styles.subheadingLine}>
        <Text variant="caption" tone={tone} numberOfLines={1} style={styles.subheading}>
          {isStretched && `${clockTime} `}
          {subheading}
        </Text>
        {statusIcon && <Icon icon={statusIcon} size={13} tone={tone} />}
      </View>
      {lineCount >= 3 && (
        <Text variant="caption" weight="regular" tone={tone} numberOfLines={1}>
          {joinDetails(!isNarrow && !isStretched && clockTime, status, isSample && 'Sample')}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    flex: 1,
    gap: LINE_GAP,
    paddingLeft: SPACING.sm,
    paddingRight: 6,
    paddingVertical: VERTICAL_PADDING,
    borderRadius: RADII.small,
  },
  heading: { fontSize: 13, letterSpacing: -0.2 },
  subheadingLine: { flexDirection: 'row', alignItems: 'center' },
  subheading: { flex: 1 },
});
