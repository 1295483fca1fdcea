import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { StackNavigation } from '../../navigation/routes';

/** The function's identity is stable. */
export function useOpenAppointment(): (appointmentId: string) => void {
  const navigation = useNavigation<StackNavigation>();
  return useCallback(
    (appointmentId) => navigation.navigate('AppointmentDetail', { appointmentId }),
    [navigation],
  );
}
