import type { ReactElement } from 'react';

import { useErrorText } from '@/i18n/useErrorText';

import { Banner } from './Banner';
import { useAnnouncement } from './useAnnouncement';

interface FormErrorProps {
  error: unknown;
  /** The fields that show their own message. An error about them alone renders nothing. */
  fieldNames?: readonly string[];
}

/** Shows why a form was not saved. */
export function FormError({ error, fieldNames = [] }: FormErrorProps): ReactElement | null {
  const { describeError, describeFields } = useErrorText();
  const invalidNames = Object.keys(describeFields(error));
  const isShownByFields =
    invalidNames.length > 0 && invalidNames.every((name) => fieldNames.includes(name));
  const message = error && !isShownByFields ? describeError(error) : null;
  useAnnouncement(message);
  return message === null ? null : <Banner tone="danger" message={message} />;
}
