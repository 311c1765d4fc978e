import { zodResolver } from '@hookform/resolvers/zod';
import { emailCodeRequestSchema } from '@pressure-log/core/accounts';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Text, TextField } from '../../ui';
import { describeEmailError } from './describe-email-error';

const resolver = zodResolver(emailCodeRequestSchema.pick({ email: true }));

interface EmailFormProps {
  initialEmail: string;
  sendCode: (email: string) => Promise<void>;
}

export function EmailForm({ initialEmail, sendCode }: EmailFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { email: initialEmail } });
  const { field, fieldState } = useController({ control, name: 'email' });
  const { mutate, isPending, error } = useMutation({ mutationFn: sendCode });
  const submitForm = (): void => void handleSubmit(({ email }) => mutate(email))();
  return (
    <>
      <Text color="secondaryText">{t('account.email.introduction')}</Text>
      <TextField
        label={t('account.email.label')}
        value={field.value}
        error={fieldState.invalid ? t('account.errors.emailInvalid') : describeEmailError(t, error)}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onChangeText={field.onChange}
        onSubmitEditing={isPending ? undefined : submitForm}
      />
      <Button label={t('account.email.sendCode')} isBusy={isPending} onPress={submitForm} />
    </>
  );
}
