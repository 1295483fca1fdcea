import { useState, useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { useRecordsSelector } from '../../data/hooks';
import { useDevice } from '../../device/DeviceContext';

import { LockContext, useIsAppActive } from './LockContext';
import { LockedScreen } from './LockedScreen';
import { createLockStore } from './lockStore';
import { PrivacyCover } from './PrivacyCover';

/** Covers `children` while the app is locked or inactive. They stay mounted and keep their state. */
export function AppLockGate({ children }: PropsWithChildren): ReactNode {
  const adapters = useDevice();
  const [lockStore] = useState(() => createLockStore(adapters));
  // The settings are published with the first records, so no record renders before the cover.
  const isEnabled = useRecordsSelector(({ settings }) => settings.isAppLockEnabled);
  const isAuthenticated = useSyncExternalStore(lockStore.subscribe, lockStore.isAuthenticated);
  const isActive = useIsAppActive(lockStore);
  const isCovered = isEnabled && !(isAuthenticated && isActive);

  return (
    <LockContext value={lockStore}>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        pointerEvents={isCovered ? 'none' : 'auto'}
        style={{ flex: 1 }}
      >
        {children}
      </View>
      {isCovered && (isAuthenticated ? <PrivacyCover title="Dental Desk" /> : <LockedScreen />)}
    </LockContext>
  );
}
