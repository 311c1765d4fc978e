import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';
import { useIsOnline } from '../../services/hooks';
import { attemptSync } from '../../sync/account-session';
import { findUnlinkedEmail } from '../../sync/stored-session';
import { ListSection, useConfirmation, useToast } from '../../ui';
import { deleteAllLogs } from './delete-all-logs';
import { DestructiveRow } from './DestructiveRow';

export function DeletionSection(): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { diary, session } = useServices();
  const isOnline = useIsOnline();

  async function deleteLogs(): Promise<void> {
    const { email } = session.state.getState();
    const isConfirmed = await requestConfirmation({
      title: t('account.deleteLogs.title'),
      message: t(email === null ? 'account.deleteLogs.message' : 'account.deleteLogs.linkedMessage'),
      confirmLabel: t('account.deleteLogs.label'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await deleteAllLogs({ diary, session });
    showToast({
      message: t(result === 'needsConnection' ? 'account.errors.needsConnection' : `account.deleteLogs.${result}`),
    });
  }

  async function deleteAccount(): Promise<void> {
    const state = session.state.getState();
    const unlinkedEmail = findUnlinkedEmail(state);
    const paragraphs = [
      t('account.deleteAccount.message'),
      state.entitlement?.isPro && t('account.deleteAccount.subscription'),
      unlinkedEmail !== null && t('account.deleteAccount.unlinked', { email: unlinkedEmail }),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('account.deleteAccount.title'),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('account.deleteAccount.label'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await session.deleteAccount();
    } catch {
      return showToast({
        message: t(isOnline ? 'account.deleteAccount.unconfirmed' : 'account.errors.needsConnection'),
      });
    }
    showToast({ message: t('account.deleteAccount.done') });
    // Creates the new anonymous account.
    await attemptSync(session);
  }

  return (
    <ListSection>
      <DestructiveRow icon={Trash} title={t('account.deleteLogs.label')} runAction={deleteLogs} />
      <DestructiveRow icon={UserX} title={t('account.deleteAccount.label')} runAction={deleteAccount} />
    </ListSection>
  );
}
