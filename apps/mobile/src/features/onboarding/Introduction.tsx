import Bell from 'lucide-react-native/icons/bell';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, radius, spacing, Text, useTheme } from '../../ui';
import { Illustration } from './Illustration';

/** Heights in points. On a shorter screen these parts would push the notice and the consent out of view. */
const MIN_HEIGHT_FOR_FEATURES = 670;
const MIN_HEIGHT_FOR_ILLUSTRATION = 760;

const FEATURES = [
  { name: 'alerts', icon: Bell },
  { name: 'logging', icon: Pointer },
  { name: 'counts', icon: ChartColumn },
] as const;

export function Introduction(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const usableHeight = (height - insets.top - insets.bottom) / fontScale;
  const features = usableHeight >= MIN_HEIGHT_FOR_FEATURES ? FEATURES : [];
  return (
    <View style={styles.container}>
      {usableHeight >= MIN_HEIGHT_FOR_ILLUSTRATION && <Illustration />}
      <View style={styles.heading}>
        <Text role="heading" variant="largeTitle">
          {t('common.appName')}
        </Text>
        <Text color="secondaryText">{t('onboarding.tagline')}</Text>
      </View>
      {features.map(({ name, icon }) => (
        <View key={name} style={styles.feature}>
          <View style={[styles.iconCircle, { backgroundColor: colors.accentFill }]}>
            <Icon icon={icon} color="accent" />
          </View>
          <Text style={styles.featureText}>{t(`onboarding.features.${name}`)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingHorizontal: spacing.sm },
  heading: { gap: spacing.xs, paddingVertical: spacing.sm },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconCircle: { padding: spacing.sm, borderRadius: radius.round },
  featureText: { flex: 1 },
});
