import { QueryClientProvider } from '@tanstack/react-query';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createI18n, selectLanguage } from '../i18n/create-i18n';
import type { Adapters } from '../interfaces/adapters';
import { ServicesContext } from '../services/context';
import { loadServices, type Services } from '../services/services';
import { Button, ConfirmationProvider, EmptyState, ToastProvider, useTheme } from '../ui';
import { BackgroundTasks } from './BackgroundTasks';
import { DeviceProvider } from './DeviceProvider';
import { RootNavigator } from './RootNavigator';

function AppContent({ adapters }: { adapters: Adapters }): ReactNode {
  const { t } = useTranslation();
  const [services, setServices] = useState<Services | 'loading' | 'failed'>('loading');
  const isLoading = services === 'loading';

  useEffect(() => {
    if (isLoading) loadServices(adapters).then(setServices, () => setServices('failed'));
  }, [adapters, isLoading]);

  if (isLoading) return null;
  if (services === 'failed') {
    return (
      <EmptyState icon={DatabaseZap} title={t('common.storageError.title')} message={t('common.storageError.message')}>
        <Button label={t('common.retry')} onPress={() => setServices('loading')} />
      </EmptyState>
    );
  }
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <DeviceProvider>
          <ToastProvider>
            <ConfirmationProvider>
              <RootNavigator onboardedContent={<BackgroundTasks />} />
            </ConfirmationProvider>
          </ToastProvider>
        </DeviceProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

export function App({ adapters }: { adapters: Adapters }): ReactNode {
  const { colors, isDark } = useTheme();
  const [i18n] = useState(() => createI18n(selectLanguage(adapters.deviceLocale.getSettings().languageTags)));
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <AppContent adapters={adapters} />
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
