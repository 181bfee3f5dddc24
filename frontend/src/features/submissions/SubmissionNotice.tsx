import { decisionSchema } from '@vadrouille/domain/moderation/decision';
import type { Submission } from '@vadrouille/domain/submissions/submission';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { usePagedQuery } from '@/services/api/usePagedQuery';

function ModeratorRejection({ placeId }: { placeId: string }): ReactElement {
  const { t } = useTranslation('submissions');
  const queryKey = ['me', 'decisions', placeId];
  const { data } = usePagedQuery(queryKey, '/me/moderation-decisions', decisionSchema, {
    targetId: placeId,
  });
  const reason = data?.find(({ action }) => action === 'reject')?.reason;
  return (
    <Banner
      tone="warning"
      icon="gavel"
      title={t('mine.rejected')}
      message={reason ?? t('mine.moderatorDecision')}
    />
  );
}

/** Says why a submission is not published. */
export function SubmissionNotice({ submission }: { submission: Submission }): ReactElement {
  const { t } = useTranslation(['submissions', 'errors']);
  const { id, status, verdict, reasons } = submission;
  const message = reasons.map((reason) => t(`errors:checkReasons.${reason}`)).join('\n');

  if (status === 'pending') {
    return verdict === null ? (
      <Banner message={t('mine.checking')} />
    ) : (
      <Banner title={t('mine.held')} message={message} />
    );
  }
  if (verdict !== 'reject') return <ModeratorRejection placeId={id} />;
  return <Banner tone="warning" title={t('mine.rejected')} message={message} />;
}
