import { canUndoLog, getEntryDateTime, type Entry } from '@pressure-log/core/entries';
import { MINUTE_MS } from '@pressure-log/core/time';
import { memo, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatter } from '../../i18n/use-formatter';
import { useRootNavigation } from '../../navigation/routes';
import { useServices } from '../../services/context';
import { useToday } from '../../services/hooks';
import { Button, FieldError, radius, spacing, Text, useTheme } from '../../ui';
import type { QuickLog } from './quick-log';

/** Long enough for someone in pain to put the phone down before adding details. */
const CONFIRMATION_DURATION_MS = 5 * MINUTE_MS;

function useConfirmedEntry(loggedEntry: Entry | null): Entry | null {
  const { diary, deviceState } = useServices();
  const isRecent = useStore(deviceState, ({ now }) => now - (loggedEntry?.createdAt ?? 0) < CONFIRMATION_DURATION_MS);
  const canUndo = useStore(diary.state, ({ entries }) => loggedEntry !== null && canUndoLog(loggedEntry, entries));
  return isRecent && canUndo ? loggedEntry : null;
}

/** Shows the question, and after a tap its confirmation. It is all that a tap renders before the next paint. */
export const LogStatus = memo(function LogStatus({ quickLog }: { quickLog: QuickLog }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useRootNavigation();
  const { formatTime } = useFormatter();
  const today = useToday();
  const { loggedEntry, failedAction } = useStore(quickLog.state);
  const entry = useConfirmedEntry(loggedEntry);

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
          {description !== null && (
            <Text variant="caption" color="secondaryText">
              {description}
            </Text>
          )}
        </View>
        <View style={styles.actions}>
          {entry !== null && (
            <Button
              variant="plain"
              label={t('common.undo')}
              onPress={() => void quickLog.undoLog(entry.id)}
              style={styles.button}
            />
          )}
          <Button
            variant="plain"
            label={t('today.addDetails')}
            onPress={() => navigation.navigate('EntryEditor', { entryId: entry?.id })}
            style={styles.button}
          />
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
  button: { flexShrink: 1, paddingHorizontal: spacing.md },
});
