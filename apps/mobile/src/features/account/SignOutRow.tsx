import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';
import { attemptSync } from '../../sync/account-session';
import { useConfirmation, useToast } from '../../ui';
import { listBarometerReadings } from '../barometer';
import { listPeriods } from '../period-log';
import { DestructiveRow } from './DestructiveRow';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const services = useServices();
  const { session, diary } = services;

  function describeLocalOnlyData(): string {
    const entryCount = diary.state.getState().entries.filter((entry) => entry.pendingSync).length;
    const names = [
      entryCount > 0 && t('account.signOut.logs', { count: entryCount }),
      listPeriods(services).length > 0 && t('account.signOut.periodLog'),
      listBarometerReadings(services).length > 0 && t('account.signOut.barometerReadings'),
    ].filter((name) => name !== false);
    return names.length === 0 ? '' : [`\n\n${t('account.signOut.localOnly')}`, ...names].join('\n• ');
  }

  async function signOut(): Promise<void> {
    // Only a complete sync shows what the server holds: another phone may have withdrawn consent.
    if (!(await attemptSync(session))) return showToast({ message: t('account.errors.needsConnection') });
    const { email } = session.state.getState();
    // The server has lost the link, so there would be no way to sign in again.
    if (email === null) return;
    const isConfirmed = await requestConfirmation({
      title: t('account.signOut.title'),
      message: t('account.signOut.message', { email }) + describeLocalOnlyData(),
      confirmLabel: t('account.signOut.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await session.signOut();
  }

  return <DestructiveRow icon={LogOut} title={t('account.signOut.label')} runAction={signOut} />;
}
