import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Gauge from 'lucide-react-native/icons/gauge';
import BookOpen from 'lucide-react-native/icons/book-open';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DiaryScreen } from '../features/diary';
import { GraphScreen } from '../features/graph';
import { ReportScreen } from '../features/report';
import { SettingsScreen } from '../features/settings';
import { TodayScreen } from '../features/today';
import type { TabParamList } from '../navigation/routes';
import { typography, useTheme } from '../ui';
import { renderScreenBoundary } from './screen-boundary';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const createOptions = (name: Lowercase<keyof TabParamList>, Glyph: LucideIcon): BottomTabNavigationOptions => ({
    title: t(`${name}.title`),
    tabBarButtonTestID: `tab-${name}`,
    tabBarIcon: ({ color, focused }) => <Glyph color={color} size={24} strokeWidth={focused ? 2.4 : 1.7} />,
  });
  return (
    <Tab.Navigator
      screenLayout={renderScreenBoundary}
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.caption,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, backgroundColor: colors.surface },
      }}
    >
      <Tab.Screen name="Today" getComponent={() => TodayScreen} options={createOptions('today', Gauge)} />
      <Tab.Screen name="Diary" getComponent={() => DiaryScreen} options={createOptions('diary', BookOpen)} />
      <Tab.Screen name="Graph" getComponent={() => GraphScreen} options={createOptions('graph', ChartSpline)} />
      <Tab.Screen name="Report" getComponent={() => ReportScreen} options={createOptions('report', ClipboardList)} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} options={createOptions('settings', Settings)} />
    </Tab.Navigator>
  );
}
