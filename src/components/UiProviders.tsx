import type { ComponentProps } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import { AppThemeProvider } from '../theme';
import { SheetStack } from './sheet/SheetStack';
import { ToastHost } from './ToastHost';

/** The providers that the shared components need, for the app and for component tests. */
export function UiProviders({
  preference = 'system',
  children,
}: Partial<ComponentProps<typeof AppThemeProvider>>) {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppThemeProvider preference={preference}>
            <SheetStack>
              <ToastHost>{children}</ToastHost>
            </SheetStack>
          </AppThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
