import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useRecord, useRecordsSelector } from '../../data/hooks';
import { listChairs } from '../../data/queries/chairQueries';
import { useCurrentTime } from '../../device/CurrentTimeProvider';
import { getChairLabel } from '../../domain/availability/chairs';
import { getDeskFileTitle } from '../../domain/deskFileLabels';
import { getRelativeDayName } from '../../domain/format/dateFormatters';
import { formatDuration } from '../../domain/format/timeFormatters';
import { getDatePart, getMinutesBetween, getTimePart } from '../../domain/localDate';
import type { Appointment } from '../../domain/schemas/appointment';
import { joinDetails } from '../../domain/text';
import { useRecordNavigation } from '../../navigation/useRecordNavigation';
import { Card } from '../../ui/Card';
import { useFormatters } from '../../ui/FormattersContext';
import { SampleTag } from '../../ui/SampleTag';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme/metrics';
import { createStylesHook } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';

import { NextAppointmentActions } from './NextAppointmentActions';

export const NextAppointmentCard = memo(function NextAppointmentCard({
  appointment,
}: {
  appointment: Appointment;
}): ReactNode {
  const { id, title, start, end, status, chairId, isSample } = appointment;
  const styles = useStyles();
  const { openAppointment } = useRecordNavigation();
  const { formatTimeParts, formatTimeRange } = useFormatters();
  const deskFile = useRecord('deskFiles', appointment.deskFileId);
  const chairLabel = useRecordsSelector((records) => getChairLabel(listChairs(records), chairId));
  const { clockTime } = formatTimeParts(getTimePart(start));

  return (
    <Card variant="hero" style={styles.card}>
      <Touchable onPress={() => openAppointment(id)}>
        <View style={styles.overline}>
          <View style={styles.label}>
            <Text variant="secondary" weight="medium" color="onHeroMuted">
              Next appointment
            </Text>
            {isSample && <SampleTag isOnHero />}
          </View>
          <Countdown start={start} />
        </View>
        <View style={styles.time}>
          <Text variant="display" color="onHero" isTabular>
            {clockTime}
          </Text>
          <Text
            variant="heading"
            weight="medium"
            color="onHeroMuted"
            isTabular
            style={styles.timeSuffix}
          >
            {formatTimeRange(start, end).slice(clockTime.length)}
          </Text>
        </View>
        <Text variant="heading" color="onHero" numberOfLines={4}>
          {joinDetails(title, deskFile && getDeskFileTitle(deskFile))}
        </Text>
        <Text variant="secondary" color="onHeroMuted" numberOfLines={2}>
          {joinDetails(deskFile?.name && deskFile.fileCode, chairLabel, status)}
        </Text>
      </Touchable>
      <NextAppointmentActions appointment={appointment} deskFile={deskFile} />
    </Card>
  );
});

function Countdown({ start }: Pick<Appointment, 'start'>): ReactNode {
  const styles = useStyles();
  const now = useCurrentTime();
  const { formatWeekdayDate } = useFormatters();
  const today = getDatePart(now);
  const date = getDatePart(start);
  return (
    <View style={styles.countdown}>
      <Text variant="caption" weight="semibold" color="heroAccent" isTabular>
        {date === today
          ? `In ${formatDuration(getMinutesBetween(now, start))}`
          : (getRelativeDayName(date, today) ?? formatWeekdayDate(date, today))}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: 14 },
  overline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  countdown: {
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: colors.heroMuted,
  },
  time: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xxs,
    marginTop: SPACING.xs,
    marginBottom: SPACING.sm,
  },
  timeSuffix: { flexShrink: 1 },
}));
