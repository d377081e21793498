import type { TFunction } from 'i18next';
import { classifyRequestError } from './requestError.helper';
import { getServerErrorCode } from './serverError.helper';

/** Explains why a sign-in, sign-out or account deletion failed. */
export function describeAccountError(t: TFunction, error: unknown): string {
  switch (getServerErrorCode(error)) {
    case 'invalid_code':
      return t('account.error.wrongCode');
    case 'invalid_request':
      return t('account.error.invalidEmail');
    case 'email_unavailable':
      return t('account.error.emailUnavailable');
  }
  switch (classifyRequestError(error)) {
    case 'rate_limited':
      return t('account.error.rateLimited');
    case 'unauthorised':
      return t('account.expired');
    case 'unexpected':
      return t('account.error.unexpected');
    default:
      return t('account.error.unreachable');
  }
}
