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
import { renderScreenBoundary } from './screen-boundary';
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

/**
 * `onboardedContent` is mounted inside the navigation container once Onboarding is complete.
 * Metro inlines imports at their use, so `getComponent` defers the modules of a screen until it is opened.
 */
export function RootNavigator({ onboardedContent }: { onboardedContent: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const [isOnboarded] = useStoredValue(IS_ONBOARDED);
  return (
    <NavigationContainer theme={toNavigationTheme(theme)} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenLayout={renderScreenBoundary}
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
              getComponent={() => TabNavigator}
              options={{ headerShown: false, title: t('common.appName') }}
            />
            <Stack.Screen
              name="EntryEditor"
              getComponent={() => EntryEditorScreen}
              options={{ title: t('entryEditor.title') }}
            />
            <Stack.Screen name="Warning" getComponent={() => WarningScreen} options={{ headerShown: false }} />
            <Stack.Screen
              name="Locations"
              getComponent={() => LocationsScreen}
              options={{ title: t('locations.title') }}
            />
            <Stack.Screen
              name="CountDays"
              getComponent={() => CountDaysScreen}
              options={{ title: t('report.daysTitle') }}
            />
            <Stack.Screen
              name="DoctorSummary"
              getComponent={() => DoctorSummaryScreen}
              options={{ title: t('doctorSummary.title') }}
            />
            <Stack.Screen
              name="MonthlyReview"
              getComponent={() => MonthlyReviewScreen}
              options={{ title: t('monthlyReview.title') }}
            />
            <Stack.Screen name="Export" getComponent={() => ExportScreen} options={{ title: t('dataExport.title') }} />
            <Stack.Screen name="Import" getComponent={() => ImportScreen} options={{ title: t('dataImport.title') }} />
            <Stack.Screen name="Backup" getComponent={() => BackupScreen} options={{ title: t('backup.title') }} />
            <Stack.Screen
              name="NotificationSettings"
              getComponent={() => NotificationSettingsScreen}
              options={{ title: t('alerts.title') }}
            />
            <Stack.Screen
              name="PeriodLog"
              getComponent={() => PeriodLogScreen}
              options={{ title: t('periodLog.title') }}
            />
            <Stack.Screen name="Account" getComponent={() => AccountScreen} options={{ title: t('account.title') }} />
            <Stack.Screen name="About" getComponent={() => AboutScreen} options={{ title: t('settings.aboutTitle') }} />
            <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} options={{ headerShown: false }} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} options={{ headerShown: false }} />
        )}
        <Stack.Screen
          name="LocationSearch"
          navigationKey={String(isOnboarded)}
          getComponent={() => LocationSearchScreen}
          options={{ title: t('locations.searchTitle') }}
        />
      </Stack.Navigator>
      {isOnboarded && onboardedContent}
    </NavigationContainer>
  );
}
