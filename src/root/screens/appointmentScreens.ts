import { AppointmentDetailScreen } from '../../features/appointments/AppointmentDetailScreen';
import { AppointmentEditorScreen } from '../../features/appointments/AppointmentEditorScreen';
import type { AppointmentParams } from '../../navigation/params/appointmentParams';
import type { ScreenRegistry } from '../ScreenRegistry';

export const appointmentScreens: ScreenRegistry<keyof AppointmentParams> = {
  AppointmentDetail: { component: AppointmentDetailScreen, requiredStage: 'schedule' },
  AppointmentEditor: {
    component: AppointmentEditorScreen,
    isEditor: true,
    requiredStage: 'schedule',
  },
};
