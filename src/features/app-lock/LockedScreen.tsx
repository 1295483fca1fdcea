import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { Button } from '../../ui/Button';
import { useShowToast } from '../../ui/toast/ToastProvider';
import { useAnnouncement } from '../../ui/useAnnouncement';

import { useIsAppActive, useLockStore } from './LockContext';
import { PrivacyCover } from './PrivacyCover';

const TITLE = 'Dental Desk is locked';

export function LockedScreen(): ReactNode {
  const lockStore = useLockStore();
  const isActive = useIsAppActive(lockStore);
  const showToast = useShowToast();
  const hasPromptedRef = useRef(false);
  useAnnouncement(TITLE);

  async function unlockApp(): Promise<void> {
    const result = await lockStore.requestAuthentication('Unlock Dental Desk');
    if (result === 'noPasscode') {
      showToast({ message: 'App lock is paused until this phone has a passcode', kind: 'error' });
    }
  }

  // Only once: a cancelled prompt makes the app active again, which would open the next one.
  const unlockOnActivation = useEffectEvent(unlockApp);
  useEffect(() => {
    if (!isActive || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    void unlockOnActivation();
  }, [isActive]);

  // The keyboard and Android's back button would otherwise act on the covered screen.
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <PrivacyCover title={TITLE} message="Use your face, fingerprint or phone passcode to open it.">
      <Button label="Unlock" icon={LockOpen} variant="hero" onPress={unlockApp} />
    </PrivacyCover>
  );
}
