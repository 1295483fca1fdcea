import { ExportScreen } from '../../features/spreadsheets/ExportScreen';
import { ImportScreen } from '../../features/spreadsheets/ImportScreen';
import type { SpreadsheetParams } from '../../navigation/params/spreadsheetParams';
import type { ScreenRegistry } from '../ScreenRegistry';

export const spreadsheetScreens: ScreenRegistry<keyof SpreadsheetParams> = {
  Import: { component: ImportScreen, isEditor: true, requiredStage: 'deskFiles' },
  Export: { component: ExportScreen, isEditor: true },
};
