import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { isMissedStatus, OPEN_STATUSES } from '../../domain/appointments/appointmentStatus';
import type { Appointment, AppointmentStatus } from '../../domain/schemas/appointment';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/theme/typography';
import { createStylesHook } from '../../ui/theme/useTheme';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';

const VISIT_STEPS: readonly AppointmentStatus[] = [...OPEN_STATUSES, 'Completed'];

/** Confirmed stays unmarked if it was skipped. A missed visit's steps end at its status. */
export function StatusSteps({
  appointment: { status, statusHistory },
}: {
  appointment: Appointment;
}): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const reachedSteps = [...statusHistory, status];
  const steps = isMissedStatus(status) ? reachedSteps : VISIT_STEPS;
  const currentIndex = steps.indexOf(status);

  function getLineStyle(targetIndex: number): ViewStyle | undefined {
    if (targetIndex === 0 || targetIndex === steps.length) return undefined;
    return targetIndex <= currentIndex ? styles.reached : styles.pendingLine;
  }

  return (
    <View accessible aria-label={`Status: ${reachedSteps.join(', then ')}`} style={styles.steps}>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={styles.track}>
            <View style={[styles.line, getLineStyle(index)]} />
            <StepMarker
              step={step}
              isReached={step === 'Confirmed' ? reachedSteps.includes(step) : index <= currentIndex}
            />
            <View style={[styles.line, getLineStyle(index + 1)]} />
          </View>
          <Text
            variant="caption"
            weight={step === status ? 'semibold' : 'medium'}
            color={step === status ? 'text' : 'textMuted'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={isNarrow && styles.narrowLabel}
          >
            {step}
          </Text>
        </View>
      ))}
    </View>
  );
}

function StepMarker({
  step,
  isReached,
}: {
  step: AppointmentStatus;
  isReached: boolean;
}): ReactNode {
  const styles = useStyles();
  if (!isReached) return <View style={[styles.marker, styles.pendingMarker]} />;
  return (
    <View
      style={[
        styles.marker,
        styles.reached,
        step === 'Cancelled' && styles.cancelled,
        step === 'No Show' && styles.noShow,
      ]}
    >
      <Icon icon={isMissedStatus(step) ? X : Check} size={15} color="onPrimary" />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  steps: { flexDirection: 'row', marginHorizontal: -SPACING.sm, marginBottom: SPACING.sm },
  step: { flex: 1, alignItems: 'center', gap: 6 },
  track: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  line: { flex: 1, height: 2 },
  marker: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  narrowLabel: { fontSize: 11 },
  pendingLine: { backgroundColor: colors.border },
  pendingMarker: { borderWidth: 2, borderColor: tones.gray.chart },
  reached: { backgroundColor: colors.primary },
  cancelled: { backgroundColor: colors.textMuted },
  noShow: { backgroundColor: colors.danger },
}));
