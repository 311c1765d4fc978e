import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/http-client';
import { selectLanguage } from '../../i18n/create-i18n';
import { useServices } from '../../services/context';
import { Button, Dialog, FieldError, Text, useToast } from '../../ui';
import { CodeForm } from './CodeForm';
import { describeEmailError } from './describe-email-error';
import { EmailForm } from './EmailForm';

type LinkStep = { name: 'email' | 'code' } | { name: 'merge'; code: string; consentGiven: boolean };

interface EmailLinkDialogProps {
  title: string;
  initialEmail: string;
  onClose: () => void;
}

export function EmailLinkDialog({ title, initialEmail, onClose }: EmailLinkDialogProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { session, deviceState } = useServices();
  const [email, setEmail] = useState(initialEmail);
  const [step, setStep] = useState<LinkStep>({ name: 'email' });

  const verification = useMutation({
    mutationFn: (code: string) => session.linkEmail({ email, code, isMergeConfirmed: step.name === 'merge' }),
    onSuccess({ status, consentGiven }, code) {
      if (status === 'confirmationRequired') return setStep({ name: 'merge', code, consentGiven });
      showToast({ message: t('account.email.linked', { email }) });
      onClose();
    },
    onError(error) {
      if (hasErrorCode(error, 'code_expired') || hasErrorCode(error, 'code_incorrect')) setStep({ name: 'code' });
    },
  });

  async function sendCode(address: string): Promise<void> {
    await session.requestEmailCode({ email: address, language: selectLanguage(deviceState.getState().languageTags) });
    verification.reset();
    setEmail(address);
    setStep({ name: 'code' });
  }

  return (
    <Dialog title={step.name === 'email' ? title : t(`account.email.${step.name}Title`)} onClose={onClose}>
      {step.name === 'email' && <EmailForm initialEmail={email} sendCode={sendCode} />}
      {step.name === 'code' && (
        <>
          <CodeForm
            email={email}
            isVerifying={verification.isPending}
            verificationError={verification.error}
            sendCode={sendCode}
            onSubmit={verification.mutate}
          />
          <Button
            variant="plain"
            label={t('account.email.useOtherEmail')}
            disabled={verification.isPending}
            onPress={() => setStep({ name: 'email' })}
          />
        </>
      )}
      {step.name === 'merge' && (
        <>
          <Text color="secondaryText">{t('account.email.mergeMessage', { email })}</Text>
          <Text>{t(step.consentGiven ? 'account.email.mergeConsent' : 'account.email.mergeWithoutConsent')}</Text>
          <FieldError message={describeEmailError(t, verification.error)} />
          <Button
            label={t(step.consentGiven ? 'account.email.agreeAndMerge' : 'account.email.merge')}
            isBusy={verification.isPending}
            onPress={() => verification.mutate(step.code)}
          />
        </>
      )}
      <Button variant="plain" label={t('common.cancel')} disabled={verification.isPending} onPress={onClose} />
    </Dialog>
  );
}
