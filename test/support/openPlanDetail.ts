import { openTab, pressButton } from './interactions';
import { buildPlanSeedData } from './planFixtures';
import { renderApp } from './renderApp';

/** Renders the app and opens the plan that has the default title of `buildPlan`. */
export async function openPlanDetail(seedData = buildPlanSeedData()) {
  const app = await renderApp(seedData);
  await openTab('Plans');
  await pressButton('Crown and whitening');
  return app;
}
