import { findUnloggedYesterdayInstant } from '@pressure-log/core/entries';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../services/context';
import { useNow, useTimeZone } from '../../services/hooks';
import { Card, FacePicker, spacing, Text, useTheme } from '../../ui';
import type { QuickLog } from './quick-log';

const FACE_SIZE = 28;

/** It is outlined and has small faces, so that it is not mistaken for the card that logs the present. */
export function YesterdayCard({ quickLog }: { quickLog: QuickLog }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const now = useNow();
  const timeZone = useTimeZone();
  const isLogged = useStore(
    useServices().diary.state,
    ({ entries }) => findUnloggedYesterdayInstant(entries, now, timeZone) === null,
  );
  if (isLogged) return null;
  return (
    <Card testID="yesterday-card" style={[styles.card, { borderColor: colors.separator }]}>
      <Text role="heading" variant="label" style={styles.title}>
        {t('today.yesterdayQuestion')}
      </Text>
      <FacePicker
        label={t('today.yesterdayQuestion')}
        testIdPrefix="yesterday-face"
        faceSize={FACE_SIZE}
        onSelect={(face) => void quickLog.logYesterday(face)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.xs - 1, borderWidth: 1, backgroundColor: 'transparent' },
  title: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});
