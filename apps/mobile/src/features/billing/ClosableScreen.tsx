import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton, Screen, spacing, Text } from '../../ui';

interface ClosableScreenProps {
  title: string;
  testID: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** Keeps the close button outside the scrolling content, so that it is always visible. */
export function ClosableScreen({ title, testID, onClose, footer, children }: ClosableScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isScrollable={false} footer={footer}>
      <View style={styles.header}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        <IconButton testID={`${testID}-close`} icon={X} label={t('common.close')} onPress={onClose} />
      </View>
      <ScrollView testID={testID} tabIndex={0} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingStart: spacing.lg },
  title: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: 0 },
});
