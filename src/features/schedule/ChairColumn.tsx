import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BLOCK_INSET } from './dayDimensions';
import { FreeSlotButton } from './FreeSlotButton';
import { useOpenAppointment } from './useOpenAppointment';
import { VisitCard } from './VisitCard';
import { useRecordsSelector } from '../../data/hooks';
import { listChairs } from '../../data/queries/chairQueries';
import { getChairLabel } from '../../domain/chairs';
import type { DayColumn } from '../../domain/day-layout/calculateDayLayout';
import type { StackNavigation } from '../../navigation/routes';

export function ChairColumn({ column }: { column: DayColumn }): ReactNode {
  const { chair, minWidth, visitBlocks, freeBlocks } = column;
  const navigation = useNavigation<StackNavigation>();
  const openAppointment = useOpenAppointment();
  const chairLabel = useRecordsSelector((records) => getChairLabel(listChairs(records), chair.id));

  return (
    <View style={{ flex: minWidth }}>
      {visitBlocks.map(({ appointment, top, height, laneIndex, laneCount }) => (
        <View
          key={appointment.id}
          style={[
            styles.block,
            {
              top,
              height,
              left: `${(100 * laneIndex) / laneCount}%`,
              width: `${100 / laneCount}%`,
            },
          ]}
        >
          <VisitCard
            appointment={appointment}
            chairLabel={chairLabel}
            height={height - 2 * BLOCK_INSET}
            isNarrow={laneCount > 1}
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
