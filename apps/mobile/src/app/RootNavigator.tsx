import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { AccountScreen } from '../features/account';
import { NotificationSettingsScreen } from '../features/alerts';
import { BackupScreen } from '../features/backup';
import { PaywallScreen } from '../features/billing';
import { DoctorSummaryScreen } from '../features/doctor-summary';
import { EntryEditorScreen } from '../features/entry-editor';
import { ExportScreen } from '../features/exports';
import { ImportScreen } from '../features/imports';
import { LocationSearchScreen, LocationsScreen } from '../features/locations';
import { MonthlyReviewScreen } from '../features/monthly-review';
import { OnboardingScreen } from '../features/onboarding';
import { PeriodLogScreen } from '../features/period-log';
import { CountDaysScreen } from '../features/report';
import { AboutScreen } from '../features/settings';
import { WarningScreen } from '../features/warning';
import type { RootStackParamList } from '../navigation/routes';
import { useStoredValue } from '../services/hooks';
import { IS_ONBOARDED } from '../storage/preferences';
import { useTheme, type Theme } from '../ui';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function toNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.separator,
      notification: colors.danger,
    },
  };
}

/** `onboardedContent` is mounted inside the navigation container once Onboarding is complete. */
export function RootNavigator({ onboardedContent }: { onboardedContent: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const [isOnboarded] = useStoredValue(IS_ONBOARDED);
  return (
    <NavigationContainer theme={toNavigationTheme(theme)} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShadowVisible: false,
          headerBackButtonDisplayMode: 'minimal',
          animation: isMotionReduced ? 'none' : 'default',
        }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen
              name="Tabs"
              component={TabNavigator}
              options={{ headerShown: false, title: t('common.appName') }}
            />
            <Stack.Screen
              name="EntryEditor"
              component={EntryEditorScreen}
              options={{ title: t('entryEditor.title') }}
            />
            <Stack.Screen name="Warning" component={WarningScreen} options={{ headerShown: false }} />
            <Stack.Screen name="Locations" component={LocationsScreen} options={{ title: t('locations.title') }} />
            <Stack.Screen name="CountDays" component={CountDaysScreen} options={{ title: t('report.daysTitle') }} />
            <Stack.Screen
              name="DoctorSummary"
              component={DoctorSummaryScreen}
              options={{ title: t('doctorSummary.title') }}
            />
            <Stack.Screen
              name="MonthlyReview"
              component={MonthlyReviewScreen}
              options={{ title: t('monthlyReview.title') }}
            />
            <Stack.Screen name="Export" component={ExportScreen} options={{ title: t('dataExport.title') }} />
            <Stack.Screen name="Import" component={ImportScreen} options={{ title: t('dataImport.title') }} />
            <Stack.Screen name="Backup" component={BackupScreen} options={{ title: t('backup.title') }} />
            <Stack.Screen
              name="NotificationSettings"
              component={NotificationSettingsScreen}
              options={{ title: t('alerts.title') }}
            />
            <Stack.Screen name="PeriodLog" component={PeriodLogScreen} options={{ title: t('periodLog.title') }} />
            <Stack.Screen name="Account" component={AccountScreen} options={{ title: t('account.title') }} />
            <Stack.Screen name="About" component={AboutScreen} options={{ title: t('settings.aboutTitle') }} />
            <Stack.Screen name="Paywall" component={PaywallScreen} options={{ headerShown: false }} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} options={{ headerShown: false }} />
        )}
        <Stack.Screen
          name="LocationSearch"
          navigationKey={String(isOnboarded)}
          component={LocationSearchScreen}
          options={{ title: t('locations.searchTitle') }}
        />
      </Stack.Navigator>
      {isOnboarded && onboardedContent}
    </NavigationContainer>
  );
}
