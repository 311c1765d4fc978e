import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation, type TabParamList } from '../../navigation/routes';
import { useTier } from '../../services/hooks';
import { Button, EmptyState, ProPrompt, spacing, TabScreen } from '../../ui';
import { KeepLogsSafeCard } from '../account';
import { DayHeader } from './DayHeader';
import { EntryRow } from './EntryRow';
import { useDiaryItems, type DiaryItem } from './use-diary-items';

const ESTIMATED_ITEM_HEIGHT = 84;
/** Keeps the day header of a saved entry in view too. */
const SAVED_ENTRY_MARGIN = { start: 64, end: spacing.lg };

function renderItem({ item }: { item: DiaryItem }): ReactNode {
  if (item.type === 'day') return <DayHeader lastEntry={item.entry} />;
  return <EntryRow entry={item.entry} isFirstRow={item.isFirstRow} isLastRow={item.isLastRow} />;
}

const getItemKey = (item: DiaryItem): string => item.key;
const getItemType = (item: DiaryItem): string => item.type;

export function DiaryScreen({ route, navigation }: BottomTabScreenProps<TabParamList, 'Diary'>): ReactNode {
  const { t } = useTranslation();
  const rootNavigation = useRootNavigation();
  const { diaryHistoryDays: dayCount } = useTier();
  const { items, hasHiddenEntries, loadNextPage } = useDiaryItems();
  const listRef = useRef<LegendListRef>(null);
  useScrollToTop(listRef);

  const savedEntryId = route.params?.savedEntryId;
  useFocusEffect(
    useCallback(() => {
      if (savedEntryId === undefined) return;
      const index = items.findIndex((item) => item.key === savedEntryId);
      if (index !== -1)
        void listRef.current?.scrollIndexIntoView({ index, viewportMargin: SAVED_ENTRY_MARGIN, animated: false });
      navigation.setParams({ savedEntryId: undefined });
    }, [savedEntryId, items, navigation]),
  );

  const openNewEntry = (): void => rootNavigation.navigate('EntryEditor', {});
  const hiddenEntriesPrompt = hasHiddenEntries && (
    <ProPrompt title={t('diary.olderKept')} message={t('diary.olderKeptMessage', { dayCount })} />
  );

  if (items.length === 0) {
    return (
      <TabScreen title={t('diary.title')}>
        <EmptyState icon={BookOpen} title={hasHiddenEntries ? t('diary.noRecentLogs', { dayCount }) : t('diary.empty')}>
          <Button variant="secondary" icon={Plus} label={t('diary.addPastLog')} onPress={openNewEntry} />
          {!hasHiddenEntries && (
            <Button variant="plain" label={t('diary.importLogs')} onPress={() => rootNavigation.navigate('Import')} />
          )}
        </EmptyState>
        {hiddenEntriesPrompt}
      </TabScreen>
    );
  }

  return (
    <TabScreen
      title={t('diary.title')}
      action={
        <Button
          variant="plain"
          icon={Plus}
          label={t('diary.addPastLog')}
          onPress={openNewEntry}
          style={styles.addButton}
        />
      }
      isScrollable={false}
    >
      <LegendList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        estimatedItemSize={ESTIMATED_ITEM_HEIGHT}
        // A recycled row would keep the swipe position of another entry.
        recycleItems={false}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        ListHeaderComponent={
          <View style={styles.header}>
            <KeepLogsSafeCard />
          </View>
        }
        ListFooterComponent={<View style={styles.footer}>{hiddenEntriesPrompt}</View>}
        style={styles.list}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  addButton: { maxWidth: '100%', paddingHorizontal: 0 },
  list: { flex: 1 },
  header: { paddingHorizontal: spacing.lg },
  footer: { padding: spacing.lg },
});
