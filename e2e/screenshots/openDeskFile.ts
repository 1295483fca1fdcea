import type { AppPage } from '../support/AppPage';

import { adaptToVariant } from './capture';
import { PRACTICE } from './practice';

export async function openDeskFile(app: AppPage, name: string) {
  await app.openApp(adaptToVariant(PRACTICE));
  await app.openTab('Desk Files');
  await app.tapRow(name);
}
