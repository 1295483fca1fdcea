import { CallListScreen } from '../../features/call-list/CallListScreen';
import type { CallListParams } from '../../navigation/params/callListParams';
import type { ScreenRegistry } from '../ScreenRegistry';

export const callListScreens: ScreenRegistry<keyof CallListParams> = {
  CallList: { component: CallListScreen },
};
