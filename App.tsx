import './global.css';

import { DataProvider, useAppSelector } from './context/DataContext';
import { ServicesProvider } from './context/ServicesContext';
import { UiProviders } from './src/components';
import { CrashBoundary } from './src/components/identity/CrashBoundary';
import { ToastHost } from './src/components/ToastHost';
import { AppNavigator } from './src/navigation/AppNavigator';
import { OpenRequestsProvider } from './src/navigation/OpenRequests';
import { IdentityGate } from './src/screens/identity/IdentityGate';
import type { AppServices } from './src/services/AppServices';
import { selectThemePreference } from './src/store/app/settingsSlice';
import { useAppFonts } from './src/theme';

function ThemedApp() {
  const preference = useAppSelector(selectThemePreference);
  return (
    <UiProviders preference={preference}>
      <IdentityGate>
        {/* Toasts draw below the lock. */}
        <ToastHost>
          <OpenRequestsProvider>
            <AppNavigator />
          </OpenRequestsProvider>
        </ToastHost>
      </IdentityGate>
    </UiProviders>
  );
}

export function App({ services }: { services: AppServices }) {
  const areFontsReady = useAppFonts();
  return (
    <ServicesProvider services={services}>
      <CrashBoundary crashReports={services.crashReports}>
        <DataProvider>{areFontsReady && <ThemedApp />}</DataProvider>
      </CrashBoundary>
    </ServicesProvider>
  );
}
