import { zodResolver } from '@hookform/resolvers/zod';
import {
  EMAIL_CODE_DIGIT_COUNT,
  EMAIL_CODE_LIFETIME_MINUTES,
  emailLinkRequestSchema,
} from '@pressure-log/core/accounts';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FieldError, Text, TextField } from '../../ui';
import { describeEmailError } from './describe-email-error';

const resolver = zodResolver(emailLinkRequestSchema.pick({ code: true }));

interface CodeFormProps {
  email: string;
  isVerifying: boolean;
  verificationError: Error | null;
  sendCode: (email: string) => Promise<void>;
  onSubmit: (code: string) => void;
}

export function CodeForm({ email, isVerifying, verificationError, sendCode, onSubmit }: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useForm({ resolver, defaultValues: { code: '' } });
  const { field, fieldState } = useController({ control, name: 'code' });
  const resend = useMutation({ mutationFn: sendCode, onSuccess: () => reset() });
  const submitForm = (): void => void handleSubmit(({ code }) => onSubmit(code))();
  const textValues = { email, minutes: EMAIL_CODE_LIFETIME_MINUTES, digits: EMAIL_CODE_DIGIT_COUNT };
  return (
    <>
      <Text aria-live="polite" color="secondaryText">
        {t(resend.isSuccess ? 'account.email.codeResent' : 'account.email.codeSent', textValues)}
      </Text>
      <TextField
        label={t('account.email.codeLabel', textValues)}
        value={field.value}
        error={
          fieldState.invalid ? t('account.errors.codeInvalid', textValues) : describeEmailError(t, verificationError)
        }
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={field.onChange}
        onSubmitEditing={isVerifying ? undefined : submitForm}
      />
      <Button label={t('account.email.verify')} isBusy={isVerifying} onPress={submitForm} />
      <Button
        variant="secondary"
        label={t('account.email.resend')}
        isBusy={resend.isPending}
        onPress={() => resend.mutate(email)}
      />
      <FieldError message={describeEmailError(t, resend.error)} />
    </>
  );
}
