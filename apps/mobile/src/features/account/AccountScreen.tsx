import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../services/context';
import { ListSection, Screen, SwitchRow, useConfirmation, useReportWriteFailure } from '../../ui';
import { DeletionSection } from './DeletionSection';
import { DestructiveRow } from './DestructiveRow';
import { EmailSection } from './EmailSection';
import { RejectedEntriesSection } from './RejectedEntriesSection';
import { SyncStatusCard } from './SyncStatusCard';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const reportWriteFailure = useReportWriteFailure();
  const { session } = useServices();
  const { consentGiven, isConsentUnconfirmed } = useStore(session.state);

  async function withdrawConsent(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('account.consent.withdrawTitle'),
      message: t('account.consent.withdrawMessage'),
      confirmLabel: t('account.consent.withdraw'),
      isDestructive: true,
    });
    if (isConfirmed) await session.setConsent(false);
  }

  return (
    <Screen>
      {consentGiven && <RejectedEntriesSection />}
      <SyncStatusCard />
      <ListSection footer={t('account.consent.footer')}>
        <SwitchRow
          testID="account-consent"
          title={t('account.consent.title')}
          isOn={consentGiven}
          onChange={(isOn) => reportWriteFailure(isOn ? session.setConsent(true) : withdrawConsent())}
        />
        {isConsentUnconfirmed && (
          <DestructiveRow icon={CloudOff} title={t('account.consent.withdraw')} runAction={withdrawConsent} />
        )}
      </ListSection>
      <EmailSection />
      <DeletionSection />
    </Screen>
  );
}
