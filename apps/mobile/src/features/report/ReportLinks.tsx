import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileDown from 'lucide-react-native/icons/file-down';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../navigation/routes';
import { useTier } from '../../services/hooks';
import { ListRow, ListSection, ProBadge } from '../../ui';

export function ReportLinks(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { hasMonthlyReview, hasExport } = useTier();
  return (
    <ListSection>
      <ListRow
        icon={Stethoscope}
        title={t('doctorSummary.title')}
        subtitle={t('report.links.doctorSummary')}
        onPress={() => navigation.navigate('DoctorSummary')}
      />
      <ListRow
        icon={CalendarDays}
        title={t('monthlyReview.title')}
        subtitle={t('report.links.monthlyReview')}
        accessory={!hasMonthlyReview && <ProBadge />}
        onPress={() => navigation.navigate(hasMonthlyReview ? 'MonthlyReview' : 'Paywall')}
      />
      <ListRow
        icon={FileDown}
        title={t('dataExport.title')}
        subtitle={t('report.links.dataExport')}
        accessory={!hasExport && <ProBadge />}
        onPress={() => navigation.navigate(hasExport ? 'Export' : 'Paywall')}
      />
    </ListSection>
  );
}
