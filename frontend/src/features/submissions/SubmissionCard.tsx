import type { Submission } from '@vadrouille/domain/submissions/submission';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { FormError } from '@/components/ui/FormError';
import { PlaceImage } from '@/features/places/PlaceImage';
import { ContributionCard, thumbnailStyle } from '@/features/uploads/ContributionCard';
import { DeleteButton } from '@/features/uploads/DeleteButton';
import { useContributionDeletion } from '@/features/uploads/useContributionDeletion';
import { useFormatters } from '@/i18n/useFormatters';

import { ResubmitButton } from './ResubmitButton';
import { SubmissionNotice } from './SubmissionNotice';

const STATUS_BADGES = {
  pending: { icon: 'schedule', tone: 'warning' },
  published: { icon: 'check-circle', tone: 'success' },
  rejected: { icon: 'block', tone: 'danger' },
} as const;

export function SubmissionCard({ submission }: { submission: Submission }): ReactElement {
  const { t } = useTranslation(['submissions', 'common']);
  const { formatDate } = useFormatters();
  const { id, name, category, commune, status, photos, createdAt, submittedBy } = submission;
  const deletion = useContributionDeletion(`/me/submissions/${id}`);
  const thumbnailUrl = photos[0]?.thumbnailUrl ?? null;
  const facts = [t(`common:category.${category}`), commune, formatDate(createdAt)];
  const openPlace = (): void => router.push({ pathname: '/place/[id]', params: { id } });
  return (
    <ContributionCard
      thumbnail={<PlaceImage place={{ id, name, category, thumbnailUrl }} style={thumbnailStyle} />}
      title={name}
      caption={facts.filter(Boolean).join(' · ')}
      badge={<Badge {...STATUS_BADGES[status]} label={t(`mine.status.${status}`)} />}
      onPress={status === 'published' ? openPlace : undefined}
    >
      {status !== 'published' && (
        <>
          <SubmissionNotice submission={submission} />
          {status === 'rejected' && submittedBy !== null && (
            <ResubmitButton submission={submission} userId={submittedBy} />
          )}
          <FormError error={deletion.error} />
          <DeleteButton
            title={t('mine.deleteTitle')}
            message={t('mine.deleteMessage', { name })}
            loading={deletion.isPending}
            onConfirm={deletion.mutate}
          />
        </>
      )}
    </ContributionCard>
  );
}
