import { CONTRIBUTION_ENDPOINTS } from '@vadrouille/domain/api/contributions';
import type { Submission } from '@vadrouille/domain/submissions/submission';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { PlaceImage } from '@/features/places/PlaceImage';
import { formatCommune } from '@/features/places/placeLocality';
import { openPlace } from '@/features/places/placeNavigation';
import { ContributionCard, thumbnailStyle } from '@/features/uploads/ContributionCard';
import { DeleteButton } from '@/features/uploads/DeleteButton';
import { useContributionDeletion } from '@/features/uploads/useContributionDeletion';

import { ResubmitButton } from './ResubmitButton';
import { SubmissionNotice } from './SubmissionNotice';

const STATUS_BADGES = {
  pending: { icon: 'schedule', tone: 'warning' },
  published: { icon: 'check-circle', tone: 'success' },
  rejected: { icon: 'block', tone: 'danger' },
} as const;

export function SubmissionCard({ submission }: { submission: Submission }): ReactElement {
  const { t } = useTranslation(['submissions', 'common']);
  const { id, name, category, status, photos, createdAt, submittedBy } = submission;
  const deletion = useContributionDeletion('submission', {
    endpoint: CONTRIBUTION_ENDPOINTS.withdrawSubmission,
    id,
  });
  const thumbnailUrl = photos[0]?.thumbnailUrl ?? null;
  const isPublished = status === 'published';

  return (
    <ContributionCard
      thumbnail={<PlaceImage place={{ id, name, category, thumbnailUrl }} style={thumbnailStyle} />}
      title={name}
      caption={[t(`common:category.${category}`), formatCommune(submission)]
        .filter(Boolean)
        .join(' · ')}
      createdAt={createdAt}
      badge={<Badge {...STATUS_BADGES[status]} label={t(`mine.status.${status}`)} />}
      onPress={isPublished ? () => openPlace(id) : undefined}
      trailing={
        !isPublished && (
          <DeleteButton
            isIconOnly
            title={t('mine.deleteTitle')}
            message={t('mine.deleteMessage', { name })}
            loading={deletion.isPending}
            onConfirm={deletion.mutate}
          />
        )
      }
    >
      {!isPublished && <SubmissionNotice submission={submission} />}
      {status === 'rejected' && submittedBy !== null && (
        <ResubmitButton submission={submission} userId={submittedBy} />
      )}
    </ContributionCard>
  );
}
