import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FlashHost } from './src/components/FlashHost';
import { AdaptersContext } from './src/context/AdaptersContext';
import { ConfirmationProvider } from './src/context/ConfirmationContext';
import { DatabaseProvider } from './src/context/DatabaseContext';
import { SettingsProvider } from './src/context/SettingsContext';
import { createQueryClient } from './src/hooks/useDatabaseQuery';
import { createI18n } from './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ErrorBoundary } from './src/recovery/ErrorBoundary';
import type { Adapters } from './src/types/adapters';

export default function App({
  adapters,
}: {
  adapters: Adapters;
}): ReactElement {
  const [i18n] = useState(() => createI18n(adapters.getDeviceLocale()));
  const [queryClient] = useState(createQueryClient);
  return (
    <AdaptersContext value={adapters}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={adapters.initialMetrics}>
          <adapters.GestureRoot>
            <StatusBar barStyle="light-content" />
            <QueryClientProvider client={queryClient}>
              <DatabaseProvider>
                <ErrorBoundary>
                  <SettingsProvider>
                    <ConfirmationProvider>
                      <RootNavigator />
                    </ConfirmationProvider>
                  </SettingsProvider>
                </ErrorBoundary>
              </DatabaseProvider>
            </QueryClientProvider>
            <FlashHost />
          </adapters.GestureRoot>
        </SafeAreaProvider>
      </I18nextProvider>
    </AdaptersContext>
  );
}
