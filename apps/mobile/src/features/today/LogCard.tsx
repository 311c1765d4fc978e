import { memo, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, FacePicker, spacing } from '../../ui';
import { LogStatus } from './LogStatus';
import type { QuickLog } from './quick-log';

/** After the first frames of a launch, and before a user can tap. */
const WARM_UP_DELAY_MS = 300;

/** It is anchored to the bottom of the screen with its status above the faces, so the faces never move. */
export const LogCard = memo(function LogCard({ quickLog }: { quickLog: QuickLog }): ReactNode {
  const { t } = useTranslation();
  useEffect(() => {
    const timeout = setTimeout(() => quickLog.warmUpValidation(), WARM_UP_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [quickLog]);
  return (
    <Card style={styles.card}>
      <LogStatus quickLog={quickLog} />
      <FacePicker label={t('today.question')} testIdPrefix="face" onSelect={(face) => void quickLog.logNow(face)} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, marginHorizontal: spacing.lg, marginVertical: spacing.sm, padding: spacing.xs },
});
