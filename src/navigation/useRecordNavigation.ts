import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { StackNavigation } from './routes';

type RecordKind = 'Appointment' | 'DeskFile' | 'FollowUp' | 'Plan' | 'Quote';

/** Returns stable `onPress` handlers for memoized rows. */
export function useRecordNavigation(): Record<`open${RecordKind}`, (id: string) => void> {
  const { navigate } = useNavigation<StackNavigation>();
  return useMemo(
    () => ({
      openAppointment: (appointmentId) => navigate('AppointmentDetail', { appointmentId }),
      openDeskFile: (deskFileId) => navigate('DeskFileDetail', { deskFileId }),
      openFollowUp: (followUpId) => navigate('FollowUpEditor', { followUpId }),
      openPlan: (planId) => navigate('PlanDetail', { planId }),
      openQuote: (quoteId) => navigate('QuoteDetail', { quoteId }),
    }),
    [navigate],
  );
}
