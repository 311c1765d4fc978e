import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Banner, Button } from '../../ui';
import { useAnnouncement } from '../../ui/use-announcement';
import type { BillingOutcome } from './purchases';
import { useSubscriptionManagement } from './use-subscription-management';

/** At large text sizes the message scrolls, so that the buttons below it stay on the screen. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.25;

const APPEARANCES = {
  pending: { tone: 'accent', icon: Hourglass },
  unconfirmed: { tone: 'accent', icon: Hourglass },
  cancelled: { tone: 'neutral', icon: Info },
  nothingToRestore: { tone: 'neutral', icon: Info },
  suspended: { tone: 'caution', icon: CircleAlert },
  serverUnavailable: { tone: 'caution', icon: CircleAlert },
  purchaseFailed: { tone: 'caution', icon: CircleAlert },
  restoreFailed: { tone: 'caution', icon: CircleAlert },
} as const;

export function OutcomeBanner({ outcome }: { outcome: Exclude<BillingOutcome, 'activated'> }): ReactNode {
  const { t } = useTranslation();
  const openManagement = useSubscriptionManagement();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
  const message = t(`billing.outcomes.${outcome}`);
  useAnnouncement(message);
  return (
    <ScrollView tabIndex={0} style={{ maxHeight }}>
      <Banner role="status" testID="paywall-outcome" {...APPEARANCES[outcome]} message={message}>
        {outcome === 'suspended' && (
          <Button variant="plain" label={t('billing.manage.title')} onPress={openManagement} />
        )}
      </Banner>
    </ScrollView>
  );
}
