import { useCallback, useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useDatabase, useRecordsSelector } from '../data/hooks';
import { startDatabase } from '../data/startDatabase';
import { useDevice } from '../device/DeviceContext';

import { LoadErrorScreen } from './LoadErrorScreen';
import { RenderErrorScreen } from './RenderErrorScreen';
import { TabNavigator } from './TabNavigator';

/** Loads the records, and shows the tabs or the reason why it cannot. */
export function AppContent(): ReactNode {
  const database = useDatabase();
  const { getLocale, hideSplashScreen, files } = useDevice();
  const loadError = useSyncExternalStore(database.subscribe, database.getLoadError);
  const isSeeded = useRecordsSelector(({ settings }) => settings.sampleSeeded);
  const [hasStarted, setHasStarted] = useState(false);

  const loadDatabase = useCallback(
    () => startDatabase(database, getLocale().currencyCode),
    [database, getLocale],
  );

  useEffect(() => {
    void loadDatabase().then(() => setHasStarted(true));
    void files.deleteTemporaryFiles();
  }, [loadDatabase, files]);

  // The settings arrive with Today's records. A first launch also waits for the samples' commit.
  const hasContent = isSeeded || hasStarted;
  useEffect(() => {
    if (hasContent) hideSplashScreen();
  }, [hasContent, hideSplashScreen]);

  if (loadError) return <LoadErrorScreen error={loadError} onRetry={loadDatabase} />;
  return (
    <ErrorBoundary FallbackComponent={RenderErrorScreen}>
      <TabNavigator />
    </ErrorBoundary>
  );
}
