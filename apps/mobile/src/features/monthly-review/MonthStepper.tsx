import { getMonthRange, MONTHS_PER_YEAR } from '@pressure-log/core/summary';
import clamp from 'lodash/clamp';
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { IconButton, Text } from '../../ui';

/** Every month is an epoch month. */
interface MonthStepperProps {
  month: number;
  minMonth: number;
  maxMonth: number;
  onChange: (month: number) => void;
}

export function MonthStepper({ month, minMonth, maxMonth, onChange }: MonthStepperProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const hasYearSteps = maxMonth - minMonth > MONTHS_PER_YEAR;

  function renderStep(monthCount: number, icon: LucideIcon, label: string): ReactNode {
    const targetMonth = clamp(month + monthCount, minMonth, maxMonth);
    return (
      <IconButton icon={icon} label={label} disabled={targetMonth === month} onPress={() => onChange(targetMonth)} />
    );
  }

  return (
    <View style={styles.stepper}>
      {hasYearSteps && renderStep(-MONTHS_PER_YEAR, ChevronsLeft, t('monthlyReview.previousYear'))}
      {renderStep(-1, ChevronLeft, t('monthlyReview.previousMonth'))}
      <Text aria-live="polite" variant="headline" align="center" style={styles.title}>
        {formatDate(getMonthRange(month).startDate, 'yearMonth')}
      </Text>
      {renderStep(1, ChevronRight, t('monthlyReview.nextMonth'))}
      {hasYearSteps && renderStep(MONTHS_PER_YEAR, ChevronsRight, t('monthlyReview.nextYear'))}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
