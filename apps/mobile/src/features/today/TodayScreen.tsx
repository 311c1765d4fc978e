import type { Location } from '@pressure-log/core/locations';
import { resolveAlertRule } from '@pressure-log/core/settings';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import type { TabParamList } from '../../navigation/routes';
import { useServices } from '../../services/context';
import { useSettings, useTier, useToday } from '../../services/hooks';
import { Card, MIN_TOUCH_TARGET, spacing, TabScreen, Text } from '../../ui';
import { useForecast } from '../../weather/forecast';
import { NotificationsDeniedBanner } from '../alerts';
import { recordBarometerReading } from '../barometer';
import { LocationSwitcher, useSelectedLocation } from '../locations';
import { useRouteAfterOnboarding } from '../onboarding';
import { ForecastPlaceholder } from '../pressure-chart';
import { ForecastCard } from './ForecastCard';
import { LogCard } from './LogCard';
import { OutlookSentence } from './OutlookSentence';
import { QuickLog } from './quick-log';
import { YesterdayCard } from './YesterdayCard';

function ForecastSection({ location }: { location: Location | null }): ReactNode {
  const query = useForecast(location?.cell ?? null);
  const settings = useSettings();
  const tier = useTier();
  const rule = useMemo(() => resolveAlertRule(settings, tier), [settings, tier]);
  if (location === null || query.data === undefined) {
    return (
      <Card style={styles.placeholder}>
        <ForecastPlaceholder hasLocation={location !== null} query={query} />
      </Card>
    );
  }
  return (
    <>
      <OutlookSentence forecast={query.data} rule={rule} timeZone={location.timeZone} />
      <ForecastCard forecast={query.data} rule={rule} location={location} />
    </>
  );
}

export function TodayScreen({ navigation, route }: BottomTabScreenProps<TabParamList, 'Today'>): ReactNode {
  const services = useServices();
  const { formatDate } = useFormatter();
  const today = useToday();
  const location = useSelectedLocation(route.params?.locationId);
  const quickLog = useMemo(
    () => new QuickLog(services, (entryId) => void recordBarometerReading(services, entryId)),
    [services],
  );
  useRouteAfterOnboarding();
  return (
    <TabScreen isScrollable={false}>
      <ScrollView
        testID="today-content"
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <View style={styles.header}>
          {location && (
            <LocationSwitcher
              testID="location-switcher"
              location={location}
              onSelect={(locationId) => navigation.setParams({ locationId })}
            />
          )}
          <Text testID="today-date" variant="footnote" color="secondaryText">
            {formatDate(today, 'weekdayMonthDay')}
          </Text>
        </View>
        <ForecastSection location={location} />
        <NotificationsDeniedBanner />
        <YesterdayCard quickLog={quickLog} />
      </ScrollView>
      <LogCard quickLog={quickLog} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    minHeight: MIN_TOUCH_TARGET,
    marginBottom: -spacing.sm,
  },
  placeholder: { flexGrow: 1, padding: 0 },
});
