import type { Submission } from '@vadrouille/domain/submissions/submission';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { RejectionNotice } from '@/features/moderation/RejectionNotice';

/** Shows why a submission is not published. */
export function SubmissionNotice({ submission }: { submission: Submission }): ReactElement {
  const { t } = useTranslation(['submissions', 'errors']);
  const { id, status, verdict, reasons } = submission;
  const message = reasons.map((reason) => t(`errors:checkReasons.${reason}`)).join('\n');

  if (status === 'pending') {
    return verdict === null ? (
      <Banner message={t('mine.checking')} />
    ) : (
      <Banner title={t('mine.pendingReview')} message={message} />
    );
  }
  if (verdict !== 'reject') {
    return (
      <RejectionNotice
        targetId={id}
        title={t('mine.rejected')}
        defaultMessage={t('mine.moderatorDecision')}
      />
    );
  }
  return <Banner tone="warning" title={t('mine.rejected')} message={message} />;
}
