import { DeskFileDetailScreen } from '../../features/desk-files/DeskFileDetailScreen';
import { DeskFileEditorScreen } from '../../features/desk-files/DeskFileEditorScreen';
import { DeskFilesScreen } from '../../features/desk-files/DeskFilesScreen';
import type { DeskFileParams } from '../../navigation/params/deskFileParams';
import type { ScreenRegistry } from '../ScreenRegistry';

export const deskFileScreens: ScreenRegistry<keyof DeskFileParams> = {
  DeskFiles: { component: DeskFilesScreen, requiredStage: 'deskFiles' },
  DeskFileDetail: { component: DeskFileDetailScreen },
  DeskFileEditor: { component: DeskFileEditorScreen, isEditor: true, requiredStage: 'deskFiles' },
};
