import type { SeedData } from './builders';
import { flushUpdates } from './interactions';
import { renderApp } from './renderApp';

const PAGE_DELAY_MS = 5000;
const HISTORY_PAGE_QUERY = /^SELECT rowid, .* FROM (?!chairs|services)/;

/** Restarts the app with each page after the schedule stage taking PAGE_DELAY_MS. */
export async function renderWhileLoading(seedData: SeedData) {
  const app = await renderApp(seedData);
  app.driver.beforeStatement = async (sql) => {
    if (HISTORY_PAGE_QUERY.test(sql))
      await new Promise((resolve) => setTimeout(resolve, PAGE_DELAY_MS));
  };
  await app.restartApp();
  return app;
}

export function finishCurrentPage() {
  return flushUpdates(() => jest.advanceTimersByTime(PAGE_DELAY_MS));
}
