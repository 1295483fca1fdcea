import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';

import { WeekStrip } from '../../components/availability/WeekStrip';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import type { ScreenProps } from '../../navigation/routes';
import { FloatingAddButton } from '../../ui/FloatingAddButton';
import { Screen } from '../../ui/screen/Screen';
import { Toolbar } from '../../ui/screen/Toolbar';

import { AgendaView } from './AgendaView';
import { DayView } from './DayView';
import { ScheduleHeader, type ScheduleView } from './ScheduleHeader';
import { TodayButton } from './TodayButton';
import { useAddAppointment } from './useAddAppointment';
import { useScheduleDate } from './useScheduleDate';

export function ScheduleScreen({ navigation, route }: ScreenProps<'Schedule'>): ReactNode {
  const today = useCurrentDate();
  const addAppointment = useAddAppointment();
  const [view, setView] = useState<ScheduleView>('Agenda');
  const { selectedDate, jumpCount, jumpToDate, selectDate } = useScheduleDate(route.params);

  // The top of a list that scrolls both ways is today.
  const scrollTargetRef = useMemo(
    () => ({ current: { scrollToTop: () => jumpToDate(today) } }),
    [jumpToDate, today],
  );
  useScrollToTop(scrollTargetRef);

  // Today is selected by default, so it means the first free time even if the practice is closed.
  const openEditor = (): void =>
    selectedDate === today
      ? navigation.navigate('AppointmentEditor')
      : addAppointment(selectedDate);

  return (
    <Screen>
      <ScheduleHeader
        selectedDate={selectedDate}
        view={view}
        onSelectDate={jumpToDate}
        onChangeView={setView}
      />
      <Toolbar>
        <WeekStrip selectedDate={selectedDate} onSelectDate={jumpToDate} />
      </Toolbar>
      {view === 'Agenda' ? (
        <AgendaView
          date={selectedDate}
          jumpCount={jumpCount}
          onScrollToDate={selectDate}
          onAddAppointment={openEditor}
        />
      ) : (
        <DayView date={selectedDate} jumpCount={jumpCount} onSelectDate={selectDate} />
      )}
      {selectedDate !== today && <TodayButton onPress={() => jumpToDate(today)} />}
      <FloatingAddButton label="New appointment" onPress={openEditor} />
    </Screen>
  );
}
