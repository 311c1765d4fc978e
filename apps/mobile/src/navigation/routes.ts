import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PickedFile } from '../interfaces/file-picker';

export type TabParamList = {
  /** `locationId` selects the location whose forecast is shown. */
  Today: { locationId?: string } | undefined;
  /** `savedEntryId` names the entry to scroll into view. */
  Diary: { savedEntryId?: string } | undefined;
  Graph: undefined;
  Report: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Without `entryId` it creates an entry. */
  EntryEditor: { entryId?: string };
  Warning: { entryId: string };
  Locations: undefined;
  LocationSearch: { target: 'current' | 'saved' };
  CountDays: { maxDayCount: number };
  DoctorSummary: undefined;
  MonthlyReview: undefined;
  Export: undefined;
  /** With `file` it opens on the preview of that file. */
  Import: { file: PickedFile } | undefined;
  Backup: undefined;
  NotificationSettings: undefined;
  PeriodLog: undefined;
  Account: undefined;
  About: undefined;
  Paywall: undefined;
};

export type ScreenProps<TName extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, TName>;

export function useRootNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation();
}
