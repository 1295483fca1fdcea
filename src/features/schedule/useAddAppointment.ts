import { useNavigation } from '@react-navigation/native';

import { useSettings } from '../../data/hooks';
import { useCurrentDate } from '../../device/CurrentTimeProvider';
import { isOpenDay } from '../../domain/availability/openingHours';
import { getWeekdayIndex, joinDateTime, type LocalDate } from '../../domain/localDate';
import type { StackNavigation } from '../../navigation/routes';

/** Returns a function that opens the editor for a new appointment on `date`. */
export function useAddAppointment(): (date: LocalDate) => void {
  const navigation = useNavigation<StackNavigation>();
  const settings = useSettings();
  const today = useCurrentDate();

  return (date) => {
    // The editor's search for a free time would skip a past or closed day.
    const isSearchable = date >= today && isOpenDay(settings, date);
    const hours = settings.openingHours[getWeekdayIndex(date)];
    navigation.navigate(
      'AppointmentEditor',
      isSearchable || !hours ? { date } : { start: joinDateTime(date, hours.opensAt) },
    );
  };
}
