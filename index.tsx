import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { createExpoAdapters } from './src/device/expo/createExpoAdapters';
import { App } from './src/root/App';

const adapters = createExpoAdapters();

function PhoneRoot(): ReactNode {
  return <App adapters={adapters} />;
}

void preventAutoHideAsync();
registerRootComponent(PhoneRoot);
