import { getFieldCode } from '@vadrouille/domain/http/error-response';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ApiError, isConnectionError } from '@/services/api/ApiError';

import { errors } from './areas/errors';

interface ErrorText {
  /** One sentence for any failure. */
  describeError: (error: unknown) => string;
  /** Translates `ApiError.code`. */
  describeErrorCode: (code: string) => string;
  /** The message of each invalid field of an `ApiError` or a `ZodError`. Empty for other values. */
  describeFields: (error: unknown) => Partial<Record<string, string>>;
  /** Translates a value of `ApiError.fields`. */
  describeFieldCode: (code: string) => string;
}

function isKeyOf<Messages extends object>(
  messages: Messages,
  key: string,
): key is keyof Messages & string {
  return Object.keys(messages).includes(key);
}

export function useErrorText(): ErrorText {
  const { t } = useTranslation(['errors', 'common']);

  function describeErrorCode(code: string): string {
    return isKeyOf(errors.en.codes, code) ? t(`codes.${code}`) : t('unexpected');
  }

  function describeError(error: unknown): string {
    if (error instanceof z.ZodError) return t('codes.invalid_input');
    if (isConnectionError(error)) return t('common:errors.connection.message');
    if (!(error instanceof ApiError)) return t('unexpected');
    if (error.status === 429 && error.retryAfterS) {
      return t('retryAfter', { count: Math.ceil(error.retryAfterS / 60) });
    }
    return describeErrorCode(error.code);
  }

  function describeFieldCode(code: string): string {
    return t(`fields.${isKeyOf(errors.en.fields, code) ? code : 'invalid_value'}`);
  }

  function describeIssue(issue: z.core.$ZodIssue): string {
    if (issue.code === 'too_small' && issue.origin === 'string') {
      return t('minLength', { limit: Number(issue.minimum) });
    }
    if (issue.code === 'too_big' && issue.origin === 'string') {
      return t('maxLength', { limit: Number(issue.maximum) });
    }
    return describeFieldCode(getFieldCode(issue));
  }

  function describeFields(error: unknown): Partial<Record<string, string>> {
    const messages: Partial<Record<string, string>> = {};
    if (error instanceof z.ZodError) {
      for (const issue of error.issues) messages[String(issue.path[0])] ??= describeIssue(issue);
    } else if (error instanceof ApiError) {
      for (const [name, code] of Object.entries(error.fields)) {
        messages[name] = describeFieldCode(code);
      }
    }
    return messages;
  }

  return { describeError, describeErrorCode, describeFields, describeFieldCode };
}
