import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { omit } from 'remeda';

import { useDevice } from '../../device/DeviceContext';

const SHORT_TIMEOUT_MS = 3000;
const LONG_TIMEOUT_MS = 6000;

interface Toast {
  message: string;
  /** Selects the haptic. Default: `success`. */
  kind?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  /** The distances from the bottom inset that the toast must stay above. */
  clearances: readonly { height: number }[];
}

interface ToastControls {
  /** Replaces the current toast. */
  showToast: (toast: Toast) => void;
  dismissToast: () => void;
  removeToastAction: () => void;
  /** Returns the function that removes the clearance. */
  addClearance: (height: number) => () => void;
}

const ToastStateContext = createContext<ToastState>({ toast: null, clearances: [] });
const ToastControlsContext = createContext<ToastControls | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const { playHaptic } = useDevice();
  const [toast, setToast] = useState<ToastState['toast']>(null);
  const [clearances, setClearances] = useState<ToastState['clearances']>([]);

  const controls = useMemo<ToastControls>(
    () => ({
      showToast: (newToast) => {
        playHaptic(newToast.kind ?? 'success');
        AccessibilityInfo.announceForAccessibility(newToast.message);
        setToast(newToast);
      },
      dismissToast: () => setToast(null),
      removeToastAction: () => setToast((current) => current && omit(current, ['action'])),
      addClearance: (height) => {
        const clearance = { height };
        setClearances((current) => [...current, clearance]);
        return () => setClearances((current) => current.filter((other) => other !== clearance));
      },
    }),
    [playHaptic],
  );

  useEffect(() => {
    if (!toast) return;
    const timeoutMs = toast.action || toast.kind === 'error' ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
    const timeoutId = setTimeout(() => setToast(null), timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastControlsContext value={controls}>
      <ToastStateContext value={{ toast, clearances }}>{children}</ToastStateContext>
    </ToastControlsContext>
  );
}

export function useToastControls(): ToastControls {
  const controls = use(ToastControlsContext);
  if (!controls) throw new Error('useToastControls requires a ToastProvider');
  return controls;
}

export function useShowToast(): ToastControls['showToast'] {
  return useToastControls().showToast;
}

export function useToastState(): ToastState {
  return use(ToastStateContext);
}
