import { ServiceEditorScreen } from '../../features/services/ServiceEditorScreen';
import { ServicesScreen } from '../../features/services/ServicesScreen';
import type { ServiceParams } from '../../navigation/params/serviceParams';
import type { ScreenRegistry } from '../ScreenRegistry';

export const serviceScreens: ScreenRegistry<keyof ServiceParams> = {
  Services: { component: ServicesScreen, requiredStage: 'schedule' },
  ServiceEditor: { component: ServiceEditorScreen, isEditor: true, requiredStage: 'schedule' },
};
