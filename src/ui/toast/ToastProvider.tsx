import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { doNothing } from 'remeda';

import { useDevice } from '../../device/DeviceContext';

const TOAST_TIMEOUT_MS = 3000;
const ACTION_TOAST_TIMEOUT_MS = 6000;

export interface Toast {
  message: string;
  /** Selects the haptic. Default: `success`. */
  kind?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

/** Replaces the current toast. Null dismisses it. */
type ShowToast = (toast: Toast | null) => void;

const CurrentToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast>(doNothing());

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const { playHaptic } = useDevice();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    playHaptic(toast.kind ?? 'success');
    AccessibilityInfo.announceForAccessibility(toast.message);
    const needsAttention = toast.action !== undefined || toast.kind === 'error';
    const timeoutId = setTimeout(
      () => setToast(null),
      needsAttention ? ACTION_TOAST_TIMEOUT_MS : TOAST_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [playHaptic, toast]);

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

export function useShowToast(): ShowToast {
  return use(ShowToastContext);
}

export function useCurrentToast(): Toast | null {
  return use(CurrentToastContext);
}
