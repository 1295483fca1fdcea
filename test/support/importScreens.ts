import { sortBy } from 'remeda';

import type { SeedData } from './builders';
import { openMoreItem, pressButton } from './interactions';
import { renderApp } from './renderApp';

export async function openImport(seedData?: SeedData) {
  const app = await renderApp(seedData);
  await openMoreItem('Data');
  await pressButton('Import from a spreadsheet');
  return app;
}

export async function openImportFile(
  kind: string,
  content: string | Uint8Array,
  seedData?: SeedData,
) {
  const app = await openImport(seedData);
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  app.adapters.files.pickFile.mockResolvedValue({ kind: 'picked', name: 'list.csv', bytes });
  await pressButton(kind);

  async function readStoredRows(tableName: 'deskFiles' | 'services') {
    const records = await app.readStoredRecords();
    return sortBy([...records[tableName].values()], ({ name }) => name ?? '');
  }
  return { ...app, readStoredRows };
}
