import type { ComponentType } from 'react';

import type { LoadStage } from '../data/records/Records';
import type { RouteName, ScreenProps } from '../navigation/routes';

export type ScreenRegistry<Names extends RouteName> = {
  [Name in Names]: {
    component: ComponentType<ScreenProps<Name>>;
    /** Hides the tab bar. */
    isEditor?: boolean;
    /** A skeleton replaces the screen until this stage has loaded. Default: `history`. */
    requiredStage?: LoadStage;
  };
};
