import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { CheckOutSheet } from '../../components/check-out/CheckOutSheet';
import type { StackNavigation } from '../../navigation/routes';

interface CheckOutSheetState {
  /** Render this outside the visit's row, which unmounts when the visit is completed. */
  checkOutSheet: ReactNode;
  openCheckOutSheet: (appointmentId: string) => void;
}

export function useCheckOutSheet(): CheckOutSheetState {
  const { navigate } = useNavigation<StackNavigation>();
  const [appointmentId, setAppointmentId] = useState<string | null>(null);
  return {
    openCheckOutSheet: setAppointmentId,
    checkOutSheet: appointmentId !== null && (
      <CheckOutSheet
        appointmentId={appointmentId}
        onBookNextVisit={(editorParams) => navigate('AppointmentEditor', editorParams)}
        onOpenReceipt={(paymentId) => navigate('Receipt', { paymentId })}
        onClose={() => setAppointmentId(null)}
      />
    ),
  };
}
