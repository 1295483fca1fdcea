import { EstimatorScreen } from '../../features/estimator/EstimatorScreen';
import type { EstimatorParams } from '../../navigation/params/estimatorParams';
import type { ScreenRegistry } from '../ScreenRegistry';

export const estimatorScreens: ScreenRegistry<keyof EstimatorParams> = {
  Estimator: { component: EstimatorScreen, isEditor: true },
};
