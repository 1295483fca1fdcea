import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Phone from 'lucide-react-native/icons/phone';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';

import { saveSettings } from '../../data/commands/settingsCommands';
import { useDatabase, useSettings } from '../../data/hooks';
import { Banner } from '../../ui/Banner';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/screen/Screen';
import { ScrollContent } from '../../ui/screen/ScrollContent';
import { StackHeader } from '../../ui/screen/StackHeader';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { useRunCommand } from '../../ui/useRunCommand';
import { useSubmission } from '../../ui/useSubmission';

import { useLockStore } from './LockContext';
import { LOCK_TIMEOUT_MINUTES } from './lockStore';

const BEHAVIORS = [
  {
    icon: Timer,
    title: 'Locks by itself',
    subtitle: `When the app starts, and after ${LOCK_TIMEOUT_MINUTES} minutes away from it`,
  },
  {
    icon: Phone,
    title: 'Waits for a quick call',
    subtitle: 'What you were typing is still there when you come back',
  },
  {
    icon: EyeOff,
    title: 'Covers your records',
    subtitle: 'As soon as you leave the app',
  },
];

export function AppLockScreen(): ReactNode {
  const database = useDatabase();
  const { isAppLockEnabled } = useSettings();
  const { requestAuthentication } = useLockStore();
  const runCommand = useRunCommand();
  const { submitAction } = useSubmission();
  const [warning, setWarning] = useState<string | null>(null);

  async function changeAppLock(isEnabled: boolean): Promise<void> {
    const stateText = isEnabled ? 'on' : 'off';
    setWarning(null);
    const result = await requestAuthentication(`Turn ${stateText} app lock`);
    if (result === 'failure') {
      setWarning(`The phone didn't confirm it's you. Try again to turn app lock ${stateText}.`);
    } else if (result === 'noPasscode' && isEnabled) {
      setWarning("This phone has no passcode. Set one in the phone's settings, then try again.");
    } else {
      await runCommand(() => saveSettings(database, { isAppLockEnabled: isEnabled }), {
        message: `App lock is ${stateText}`,
      });
    }
  }

  return (
    <Screen>
      <StackHeader title="App lock" />
      <ScrollContent>
        <RowGroup>
          <SwitchRow
            label="App lock"
            description="Open the app with your face, fingerprint or phone passcode"
            leading={<IconTile icon={Lock} tone="teal" />}
            value={isAppLockEnabled}
            onChange={(isEnabled) => submitAction(() => changeAppLock(isEnabled))}
          />
        </RowGroup>
        {warning !== null && <Banner kind="warning" message={warning} />}
        <Section title="How it works">
          <RowGroup>
            {BEHAVIORS.map(({ icon, ...texts }) => (
              <ListRow key={texts.title} {...texts} leading={<IconTile icon={icon} />} />
            ))}
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
