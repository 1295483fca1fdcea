import { AppState, type AppStateStatus } from 'react-native';

import type { DeviceAdapters } from '../../device/DeviceAdapters';
import { MILLISECONDS_PER_MINUTE } from '../../domain/localDate';

export const LOCK_TIMEOUT_MINUTES = 2;

type AuthenticationResult = 'success' | 'failure' | 'noPasscode';

/** Tracks whether the user has authenticated, whether or not the app lock is on. */
export interface LockStore {
  /** Also calls `listener` when the app state changes. */
  subscribe: (listener: () => void) => () => void;
  /** False on a cold start, and after the app was inactive for LOCK_TIMEOUT_MINUTES. */
  isAuthenticated: () => boolean;
  /** Never rejects. `noPasscode` also authenticates, since the owner could never pass a prompt. */
  requestAuthentication: (promptMessage: string) => Promise<AuthenticationResult>;
}

interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

// The user can set the wall clock, and the monotonic clock stops while the phone sleeps.
function hasTimedOut(start: ClockReading, end: ClockReading): boolean {
  return [end.wallMs - start.wallMs, end.monotonicMs - start.monotonicMs].some(
    (elapsedMs) => elapsedMs < 0 || elapsedMs >= LOCK_TIMEOUT_MINUTES * MILLISECONDS_PER_MINUTE,
  );
}

export function createLockStore({
  authentication,
  getCurrentTime,
}: Pick<DeviceAdapters, 'authentication' | 'getCurrentTime'>): LockStore {
  const listeners = new Set<() => void>();
  let isAuthenticated = false;
  let inactiveSince: ClockReading | null = null;

  function readClocks(): ClockReading {
    return { wallMs: getCurrentTime().getTime(), monotonicMs: performance.now() };
  }

  function trackAppState(appState: AppStateStatus): void {
    if (appState === 'active') {
      if (inactiveSince && hasTimedOut(inactiveSince, readClocks())) isAuthenticated = false;
      inactiveSince = null;
    } else {
      inactiveSince ??= readClocks();
    }
  }

  async function showPrompt(promptMessage: string): Promise<AuthenticationResult> {
    try {
      if (!(await authentication.isDeviceSecured())) return 'noPasscode';
      return (await authentication.authenticateUser(promptMessage)) ? 'success' : 'failure';
    } catch {
      return 'failure';
    }
  }

  return {
    subscribe: (listener) => {
      listeners.add(listener);
      const subscription = AppState.addEventListener('change', (appState) => {
        trackAppState(appState);
        listener();
      });
      return () => {
        listeners.delete(listener);
        subscription.remove();
      };
    },
    isAuthenticated: () => isAuthenticated,
    requestAuthentication: async (promptMessage) => {
      const result = await showPrompt(promptMessage);
      if (result === 'failure') return result;
      isAuthenticated = true;
      // The prompt makes the app inactive. That time must not count toward the timeout.
      inactiveSince &&= readClocks();
      for (const listener of listeners) listener();
      return result;
    },
  };
}
