import { ACCOUNT_ENDPOINTS } from '@vadrouille/domain/api/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { usePagedQuery } from '@/services/api/usePagedQuery';

interface RejectionNoticeProps {
  targetId: string;
  title: string;
  /** Shown until the reason has loaded. */
  defaultMessage: string;
}

/** Gives an author the reason for which a moderator rejected `targetId`. */
export function RejectionNotice({
  targetId,
  title,
  defaultMessage,
}: RejectionNoticeProps): ReactElement {
  const { t } = useTranslation(['votes', 'common']);
  const { data, error, refetch } = usePagedQuery(ACCOUNT_ENDPOINTS.listOwnDecisions, {
    query: { targetId },
  });
  const reason = data?.find(({ action }) => action === 'reject')?.reason;
  const retryAction = { label: t('common:actions.retry'), onPress: (): void => void refetch() };
  return (
    <Banner
      tone="warning"
      icon="gavel"
      title={title}
      message={reason ?? (error ? t('hidden.reasonFailed') : defaultMessage)}
      action={error && !reason ? retryAction : undefined}
    />
  );
}
