import { TIER_LIMITS } from '@pressure-log/core/tiers';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileText from 'lucide-react-native/icons/file-text';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, spacing, Text } from '../../ui';

const FEATURES = [
  { name: 'forecast', icon: ChartLine },
  { name: 'diary', icon: BookOpen },
  { name: 'review', icon: CalendarDays },
  { name: 'alerts', icon: Bell },
  { name: 'exports', icon: FileText },
  { name: 'widget', icon: LayoutGrid },
] as const;

export function ProFeatureList(): ReactNode {
  const { t } = useTranslation();
  const { forecastDays, graphHistoryDays, locationCount } = TIER_LIMITS.pro;
  return (
    <Card role="list">
      {FEATURES.map(({ name, icon }) => (
        <View key={name} role="listitem" style={styles.row}>
          <Icon icon={icon} color="accent" />
          <Text variant="footnote" style={styles.label}>
            {t(`billing.features.${name}`, { forecastDays, graphHistoryDays, locationCount })}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
