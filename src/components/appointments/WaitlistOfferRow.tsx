import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRecord } from '../../data/hooks';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { getDeskFileTitle, getVisitSubject } from '../../domain/deskFileLabels';
import type { Appointment } from '../../domain/schemas/appointment';
import { Button } from '../../ui/Button';
import { useFormatters } from '../../ui/FormattersContext';
import { ListRow } from '../../ui/ListRow';
import { SPACING } from '../../ui/theme/metrics';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';
import { CallButton } from '../desk-files/CallButton';

interface WaitlistOfferRowProps {
  appointment: Appointment;
  onMove: () => void;
}

export function WaitlistOfferRow({ appointment, onMove }: WaitlistOfferRowProps): ReactNode {
  const today = useCurrentDate();
  const isNarrow = useIsNarrowLayout();
  const { formatRelativeDateTime } = useFormatters();
  const deskFile = useRecord('deskFiles', appointment.deskFileId);
  const moveButton = (
    <Button
      label="Move here"
      accessibilityLabel={`Move here: ${getVisitSubject(appointment, deskFile)}`}
      isCompact
      onPress={onMove}
      style={isNarrow && styles.stackedButton}
    />
  );

  return (
    <>
      <ListRow
        title={getDeskFileTitle(deskFile)}
        subtitle={`${formatRelativeDateTime(appointment.start, today)}\n${appointment.title}`}
        trailingControls={
          <>
            <CallButton deskFile={deskFile} />
            {!isNarrow && moveButton}
          </>
        }
      />
      {isNarrow && moveButton}
    </>
  );
}

const styles = StyleSheet.create({
  stackedButton: { marginHorizontal: SPACING.md, marginBottom: SPACING.md },
});
