import { PlanBookingScreen } from '../../features/plans/PlanBookingScreen';
import { PlanDetailScreen } from '../../features/plans/PlanDetailScreen';
import { PlanEditorScreen } from '../../features/plans/PlanEditorScreen';
import { PlansScreen } from '../../features/plans/PlansScreen';
import type { PlanParams } from '../../navigation/params/planParams';
import type { ScreenRegistry } from '../ScreenRegistry';

export const planScreens: ScreenRegistry<keyof PlanParams> = {
  Plans: { component: PlansScreen },
  PlanDetail: { component: PlanDetailScreen },
  PlanEditor: { component: PlanEditorScreen, isEditor: true },
  PlanBooking: { component: PlanBookingScreen, isEditor: true },
};
