import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CallButton } from '../../components/desk-files/CallButton';
import { StatusBadge } from '../../components/StatusBadge';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import {
  getContactRecord,
  isConfirmedCall,
  type Call,
  type CallReason,
} from '../../domain/calls/call';
import {
  formatCallTime,
  formatContactAttempt,
  getCallSubject,
  getCallTitle,
} from '../../domain/calls/callLabels';
import { joinDetails } from '../../domain/text';
import { Button } from '../../ui/Button';
import { useFormatters } from '../../ui/FormattersContext';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';

const MAIN_ACTION_LABELS: Record<CallReason, string> = {
  Confirm: 'Confirm',
  Recall: 'Book',
  Rebook: 'Rebook',
  'Wants earlier': 'Move',
};

// The call's fields are separate props, so that `memo` compares its records.
type CallRowProps = Call & {
  onPress: (call: Call) => void;
  onMainAction: (call: Call) => void;
};

export const CallRow = memo(function CallRow({
  onPress,
  onMainAction,
  ...call
}: CallRowProps): ReactNode {
  const today = useCurrentDate();
  const formatters = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const title = getCallTitle(call);
  const timeText = formatCallTime(call, today, formatters);
  const attemptText = formatContactAttempt(call, today, formatters);
  const rowProps = {
    title,
    subtitle: joinDetails(timeText, getCallSubject(call)),
    isSample: getContactRecord(call).isSample,
    onPress: () => onPress(call),
  };
  if (isConfirmedCall(call))
    return <ListRow {...rowProps} summary={<StatusBadge status="Confirmed" />} />;

  const attemptSubtitle = attemptText && (
    <>
      {`${timeText}\n`}
      <Text variant="secondary" weight="medium" tone="amber">
        {attemptText}
      </Text>
    </>
  );
  const controls = (
    <>
      <CallButton deskFile={call.deskFile} />
      <Button
        label={MAIN_ACTION_LABELS[call.reason]}
        accessibilityLabel={`${MAIN_ACTION_LABELS[call.reason]} ${title}`}
        variant="soft"
        isCompact
        onPress={() => onMainAction(call)}
        style={isNarrow && styles.stackedButton}
      />
    </>
  );

  return (
    <>
      <ListRow
        {...rowProps}
        subtitle={attemptSubtitle ?? rowProps.subtitle}
        trailingControls={!isNarrow && controls}
      />
      {isNarrow && <View style={styles.stackedControls}>{controls}</View>}
    </>
  );
});

const styles = StyleSheet.create({
  stackedControls: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  stackedButton: { flex: 1 },
});
