import { getEntryDateTime, type Entry } from '@pressure-log/core/entries';
import { memo, useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatter } from '../../i18n/use-formatter';
import { useRootNavigation } from '../../navigation/routes';
import { useToday } from '../../services/hooks';
import { Button, FieldError, radius, spacing, Text, useTheme } from '../../ui';
import type { QuickLog } from './quick-log';

interface LogStatusProps {
  quickLog: QuickLog;
}

const UndoButton = memo(function UndoButton({ quickLog }: LogStatusProps): ReactNode {
  const { t } = useTranslation();
  function undoLog(): void {
    const entry = quickLog.findConfirmedEntry();
    if (entry !== null) void quickLog.undoLog(entry.id);
  }
  return <Button variant="plain" label={t('common.undo')} onPress={undoLog} style={styles.button} />;
});

const AddDetailsButton = memo(function AddDetailsButton({ quickLog }: LogStatusProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const openEditor = (): void => navigation.navigate('EntryEditor', { entryId: quickLog.findConfirmedEntry()?.id });
  return <Button variant="plain" label={t('today.addDetails')} onPress={openEditor} style={styles.button} />;
});

/**
 * Shows the question, and after a tap its confirmation. It is all that a tap renders before the next paint, so every
 * element is mounted in advance, and the buttons read the entry when they are pressed.
 */
export const LogStatus = memo(function LogStatus({ quickLog }: LogStatusProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime } = useFormatter();
  const today = useToday();
  const { failedAction } = useStore(quickLog.state);
  const entry = useSyncExternalStore(quickLog.subscribeToConfirmedEntry, quickLog.findConfirmedEntry);

  function describeEntry(confirmedEntry: Entry): string {
    const { date, time } = getEntryDateTime(confirmedEntry);
    return `${t(`vocabulary.faces.${confirmedEntry.face}`)} · ${date < today ? t('common.yesterday') : formatTime(time)}`;
  }

  const title = t(entry === null ? 'today.question' : 'today.logged');
  const description = entry && describeEntry(entry);
  const error = failedAction && t(failedAction === 'log' ? 'today.logFailed' : 'common.saveFailed');
  const announcement = error ?? (description && `${title} ${description}`);
  useEffect(() => {
    if (announcement !== null) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement, entry]);

  return (
    <>
      {error !== null && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
      <View
        testID={entry === null ? undefined : 'log-confirmation'}
        style={[styles.row, entry && { backgroundColor: colors.accentFill }]}
      >
        <View style={styles.texts}>
          <Text role="heading" variant={entry === null ? 'headline' : 'label'}>
            {title}
          </Text>
          <Text variant="caption" color="secondaryText" style={entry === null && styles.hidden}>
            {description ?? ''}
          </Text>
        </View>
        <View style={styles.actions}>
          <View style={entry === null ? styles.hidden : styles.actions}>
            <UndoButton quickLog={quickLog} />
          </View>
          <AddDetailsButton quickLog={quickLog} />
        </View>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.card - spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, paddingStart: spacing.md },
  actions: { flexDirection: 'row', flexShrink: 1 },
  hidden: { display: 'none' },
  button: { flexShrink: 1, paddingHorizontal: spacing.md },
});
