import './global.css';

import { DataProvider, useAppSelector } from './context/DataContext';
import { ServicesProvider } from './context/ServicesContext';
import { UiProviders } from './src/components';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { AppServices } from './src/services/AppServices';
import { selectThemePreference } from './src/store/app/settingsSlice';
import { useAppFonts } from './src/theme';

function ThemedApp() {
  const preference = useAppSelector(selectThemePreference);
  return (
    <UiProviders preference={preference}>
      <AppNavigator />
    </UiProviders>
  );
}

export function App({ services }: { services: AppServices }) {
  const areFontsReady = useAppFonts();
  return (
    <ServicesProvider services={services}>
      <DataProvider>{areFontsReady && <ThemedApp />}</DataProvider>
    </ServicesProvider>
  );
}
