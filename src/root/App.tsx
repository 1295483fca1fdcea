import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DatabaseContext } from '../data/hooks';
import { createDatabase } from '../data/storage/database';
import { CurrentTimeProvider } from '../device/CurrentTimeProvider';
import type { DeviceAdapters } from '../device/DeviceAdapters';
import { DeviceContext } from '../device/DeviceContext';
import { AppLockGate } from '../features/app-lock/AppLockGate';
import { SheetProvider } from '../ui/sheet/SheetProvider';
import { FONT_ASSETS } from '../ui/theme/typography';
import { ToastHost } from '../ui/toast/ToastHost';
import { ToastProvider } from '../ui/toast/ToastProvider';

import { AppContent } from './AppContent';
import { FormattersProvider } from './FormattersProvider';

export function App({ adapters }: { adapters: DeviceAdapters }): ReactNode {
  const [database] = useState(() => createDatabase(adapters));
  // On fontError the app continues with the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DeviceContext value={adapters}>
            <DatabaseContext value={database}>
              <CurrentTimeProvider>
                <FormattersProvider>
                  <ToastProvider>
                    <AppLockGate>
                      <SheetProvider overlay={<ToastHost />}>
                        <AppContent />
                      </SheetProvider>
                    </AppLockGate>
                  </ToastProvider>
                </FormattersProvider>
              </CurrentTimeProvider>
            </DatabaseContext>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
      <StatusBar style="auto" />
    </GestureHandlerRootView>
  );
}
