import type { AppPage } from './AppPage';

/** Counts two taps from the Import screen: the kind of record, and the file in the picker. */
export async function pickImportFile(
  app: AppPage,
  kind: 'Desk files' | 'Services',
  { name, content }: { name: string; content: string | Buffer },
) {
  const fileChooserPromise = app.page.waitForEvent('filechooser');
  await app.tapRow(new RegExp(`^${kind}`));
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
  app.tapCount += 1;
}
