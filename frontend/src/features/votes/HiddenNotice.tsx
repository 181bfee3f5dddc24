import type { Contribution } from '@vadrouille/domain/contributions/contribution';
import { decisionSchema } from '@vadrouille/domain/moderation/decision';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { usePagedQuery } from '@/services/api/usePagedQuery';

function RejectionNotice({ contentId }: { contentId: string }): ReactElement {
  const { t } = useTranslation(['votes', 'common']);
  const { data, error, refetch } = usePagedQuery(
    ['me', 'decisions', contentId],
    '/me/moderation-decisions',
    decisionSchema,
    { targetId: contentId },
  );
  const reason = data?.find(({ action }) => action === 'reject')?.reason;
  const retryAction = { label: t('common:actions.retry'), onPress: (): void => void refetch() };
  return (
    <Banner
      tone="warning"
      icon="gavel"
      title={t('hidden.moderator')}
      message={reason ?? t(error ? 'hidden.reasonFailed' : 'hidden.title')}
      action={error && !reason ? retryAction : undefined}
    />
  );
}

/** Tells the author why `content` is hidden. Renders nothing for visible content. */
export function HiddenNotice({ content }: { content: Contribution }): ReactElement | null {
  const { t } = useTranslation(['votes', 'errors']);
  const { id, hiddenReason, checkReasons } = content;
  if (hiddenReason === null) return null;
  if (hiddenReason === 'moderator') return <RejectionNotice contentId={id} />;

  const causes =
    hiddenReason === 'flags'
      ? [t('hidden.flags')]
      : checkReasons.map((reason) => t(`errors:checkReasons.${reason}`));
  return (
    <Banner
      tone="warning"
      icon="visibility-off"
      title={t('hidden.title')}
      message={[...causes, t('hidden.awaitingDecision')].join('. ')}
    />
  );
}
