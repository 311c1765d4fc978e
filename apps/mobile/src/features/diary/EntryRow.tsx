import Trash from 'lucide-react-native/icons/trash';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
// React Native's own Pressable also fires at the end of a swipe.
import { Pressable } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useRootNavigation } from '../../navigation/routes';
import type { DiaryEntry } from '../../storage/diary';
import { Icon, radius, spacing, Text, Touchable, useReportWriteFailure, useTheme } from '../../ui';
import { EntrySummary } from './EntrySummary';
import { useDeleteEntry } from './use-delete-entry';

interface EntryRowProps {
  entry: DiaryEntry;
  isFirstRow: boolean;
  isLastRow: boolean;
}

export const EntryRow = memo(function EntryRow({ entry, isFirstRow, isLastRow }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useRootNavigation();
  const deleteEntry = useDeleteEntry();
  const reportWriteFailure = useReportWriteFailure();
  // While the button is covered it must not take keyboard or screen-reader focus.
  const [isActionVisible, setIsActionVisible] = useState(false);
  const handleDelete = (): void => reportWriteFailure(deleteEntry(entry.id));

  const renderDeleteAction = (): ReactNode => (
    <View style={[styles.action, isActionVisible && { backgroundColor: colors.danger }]}>
      {isActionVisible && (
        <Touchable onPress={handleDelete} style={styles.deleteButton}>
          <Icon icon={Trash} color="surface" />
          <Text variant="label" color="surface" maxFontSizeMultiplier={1.5}>
            {t('common.delete')}
          </Text>
        </Touchable>
      )}
    </View>
  );

  return (
    <View
      style={[
        styles.row,
        { borderColor: colors.separator },
        isFirstRow && styles.firstRow,
        isLastRow && styles.lastRow,
      ]}
    >
      <Swipeable
        overshootRight={false}
        renderRightActions={renderDeleteAction}
        onSwipeableOpenStartDrag={() => setIsActionVisible(true)}
        onSwipeableWillOpen={() => setIsActionVisible(true)}
        onSwipeableClose={() => setIsActionVisible(false)}
      >
        <Pressable
          testID="diary-entry"
          role="button"
          accessibilityHint={t('diary.editHint')}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && handleDelete()}
          onPress={() => navigation.navigate('EntryEditor', { entryId: entry.id })}
          style={({ pressed }) => ({ backgroundColor: pressed ? colors.fill : colors.surface })}
        >
          <EntrySummary entry={entry} />
        </Pressable>
      </Swipeable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { marginHorizontal: spacing.lg, overflow: 'hidden', borderTopWidth: StyleSheet.hairlineWidth },
  firstRow: { borderTopWidth: 0, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  action: { width: 96 },
  deleteButton: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
