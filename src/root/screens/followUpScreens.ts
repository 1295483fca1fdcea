import { FollowUpEditorScreen } from '../../features/follow-ups/FollowUpEditorScreen';
import { FollowUpsScreen } from '../../features/follow-ups/FollowUpsScreen';
import type { FollowUpParams } from '../../navigation/params/followUpParams';
import type { ScreenRegistry } from '../ScreenRegistry';

export const followUpScreens: ScreenRegistry<keyof FollowUpParams> = {
  FollowUps: { component: FollowUpsScreen },
  FollowUpEditor: { component: FollowUpEditorScreen, isEditor: true },
};
