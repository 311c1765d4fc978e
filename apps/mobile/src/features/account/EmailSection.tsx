import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../services/context';
import { findUnlinkedEmail } from '../../sync/stored-session';
import { Banner, ListRow, ListSection } from '../../ui';
import { EmailLinkDialog } from './EmailLinkDialog';
import { SignOutRow } from './SignOutRow';

export function EmailSection(): ReactNode {
  const { t } = useTranslation();
  const state = useStore(useServices().session.state);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const unlinkedEmail = findUnlinkedEmail(state);
  const isLinked = state.email !== null;
  const actionLabel = t(isLinked ? 'account.email.change' : 'account.email.link');
  const linkedFooter = t(state.consentGiven ? 'account.email.linkedFooter' : 'account.email.needsConsentFooter');
  return (
    <>
      {unlinkedEmail !== null && (
        <Banner
          tone="caution"
          icon={CircleAlert}
          title={t('account.email.signedOutTitle')}
          message={t('account.email.signedOutMessage', { email: unlinkedEmail })}
        />
      )}
      <ListSection
        title={t('account.email.section')}
        footer={isLinked ? linkedFooter : t('account.email.anonymousFooter')}
      >
        <ListRow
          testID="account-email"
          icon={Mail}
          title={state.email ?? actionLabel}
          subtitle={isLinked ? actionLabel : undefined}
          onPress={() => setIsDialogOpen(true)}
        />
        {isLinked && <SignOutRow />}
      </ListSection>
      {isDialogOpen && (
        <EmailLinkDialog
          title={actionLabel}
          initialEmail={unlinkedEmail ?? ''}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
