import { createContext, use, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { LockStore } from './lockStore';

export const LockContext = createContext<LockStore | null>(null);

export function useLockStore(): LockStore {
  const lockStore = use(LockContext);
  if (!lockStore) throw new Error('useLockStore requires a LockContext provider');
  return lockStore;
}

/** Changes in the same render as `lockStore.isAuthenticated`, so that no frame is left uncovered. */
export function useIsAppActive(lockStore: LockStore): boolean {
  return useSyncExternalStore(lockStore.subscribe, () => AppState.currentState === 'active');
}
