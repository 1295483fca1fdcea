import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecordsSelector } from '../../data/hooks';
import { listChairs } from '../../data/queries/chairQueries';
import { getChairLabel } from '../../domain/availability/chairs';
import type { DayColumn } from '../../domain/day-layout/calculateDayLayout';
import type { StackNavigation } from '../../navigation/routes';
import { useRecordNavigation } from '../../navigation/useRecordNavigation';
import { useFontScale } from '../../ui/useFontScale';

import { BLOCK_INSET } from './dayDimensions';
import { FreeSlotButton } from './FreeSlotButton';
import { VisitCard } from './VisitCard';

/** The width that fits a start time beside a status. */
const MIN_REGULAR_CARD_WIDTH = 130;

interface ChairColumnProps {
  column: DayColumn;
  width: number;
}

export function ChairColumn({ column, width }: ChairColumnProps): ReactNode {
  const { chair, visitBlocks, freeBlocks } = column;
  const navigation = useNavigation<StackNavigation>();
  const { openAppointment } = useRecordNavigation();
  const fontScale = useFontScale();
  const chairLabel = useRecordsSelector((records) => getChairLabel(listChairs(records), chair.id));

  return (
    <View style={{ width }}>
      {visitBlocks.map(({ appointment, top, height, laneIndex, laneCount }) => (
        <View
          key={appointment.id}
          style={[
            styles.block,
            { top, height, left: (width * laneIndex) / laneCount, width: width / laneCount },
          ]}
        >
          <VisitCard
            appointment={appointment}
            chairLabel={chairLabel}
            height={height - 2 * BLOCK_INSET}
            isNarrow={width / laneCount < MIN_REGULAR_CARD_WIDTH * fontScale}
            onPress={openAppointment}
          />
        </View>
      ))}
      {freeBlocks.map(({ top, height, ...slot }) => (
        <View key={slot.start} style={[styles.block, { top, height }]}>
          <FreeSlotButton
            slot={slot}
            chairLabel={chairLabel}
            onPress={() =>
              navigation.navigate('AppointmentEditor', { start: slot.start, chairId: chair.id })
            }
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { position: 'absolute', width: '100%', padding: BLOCK_INSET },
});
