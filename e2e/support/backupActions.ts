import { readFile } from 'node:fs/promises';

import type { AppPage } from './AppPage';

export function readDisplayedKey({ page }: AppPage) {
  return page.getByLabel(/^Key: /).innerText();
}

/** Makes the first backup from the Data screen. */
export async function backUpWithNewKey(app: AppPage) {
  await app.tapButton('Back up now');
  const recoveryKey = await readDisplayedKey(app);
  await app.tapButton('I wrote it down');
  await app.typeText('Recovery key', recoveryKey);
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tapButton('Confirm key'),
  ]);
  await app.getVisibleText('Backup saved').waitFor();
  return { recoveryKey, bytes: await readFile(await download.path()) };
}

export async function pickBackupFile(app: AppPage, buffer: Buffer) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tapButton('Restore a backup'),
  ]);
  await fileChooser.setFiles({ name: 'a.ddbackup', mimeType: 'application/octet-stream', buffer });
}
