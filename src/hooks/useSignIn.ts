import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '../context/ServicesContext';
import { describeAccountError } from '../helpers/accountError.helper';
import { useCountdown } from './useCountdown';
import { useLocale } from './useLocale';

export const CODE_LENGTH = 6;
const RESEND_DELAY_SECONDS = 30;

const emailSchema = z.email({ pattern: z.regexes.unicodeEmail });

export interface SignInFlow {
  /** The address that a code was sent to; `null` before that. */
  recipient: string | null;
  errorMessage: string | null;
  isBusy: boolean;
  secondsUntilResend: number;
  requestCode(email: string): void;
  verifyCode(code: string): void;
  changeEmail(): void;
}

export function useSignIn(onSignedIn: () => void): SignInFlow {
  const { t } = useTranslation();
  const { account } = useServices();
  const { language } = useLocale();
  const [recipient, setRecipient] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { remainingSeconds, startCountdown } =
    useCountdown(RESEND_DELAY_SECONDS);
  const { mutate: sendRequest, isPending } = useMutation({
    mutationFn: (request: () => Promise<void>) => request(),
    onMutate: () => setErrorMessage(null),
    onError: error => setErrorMessage(describeAccountError(t, error)),
  });

  function requestCode(typedEmail: string): void {
    if (isPending) return;
    const email = typedEmail.trim();
    if (!emailSchema.safeParse(email).success) {
      setErrorMessage(t('account.error.invalidEmail'));
      return;
    }
    sendRequest(() => account.requestCode(email, language), {
      onSuccess() {
        setRecipient(email);
        startCountdown();
      },
    });
  }

  function verifyCode(code: string): void {
    if (isPending || recipient === null) return;
    if (code.length !== CODE_LENGTH) {
      setErrorMessage(t('account.error.incompleteCode'));
      return;
    }
    sendRequest(() => account.verifyCode(recipient, code), {
      onSuccess: onSignedIn,
    });
  }

  function changeEmail(): void {
    setRecipient(null);
    setErrorMessage(null);
  }

  return {
    recipient,
    errorMessage,
    isBusy: isPending,
    secondsUntilResend: remainingSeconds,
    requestCode,
    verifyCode,
    changeEmail,
  };
}
