import { MODERATION_SCREEN_ENDPOINTS } from '@vadrouille/domain/api/moderation-screen';
import type { LoggedDecision } from '@vadrouille/domain/moderation/decision';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import { useSessionUser } from '@/services/session/session';

import { DecisionButton } from './DecisionButton';
import { DecisionCard } from './DecisionCard';

/** Only the latest status change of published content. `decisions` is newest first. */
function isReversible(decision: LoggedDecision, decisions: LoggedDecision[]): boolean {
  const latestDecision = decisions.find(
    ({ targetId, action }) => targetId === decision.targetId && action !== 'edit',
  );
  return (
    decision === latestDecision &&
    !isTargetDeleted(decision) &&
    ['place', 'danger', 'photo', 'review', 'reply'].includes(decision.targetType)
  );
}

function isTargetDeleted({ targetType, thumbnailUrl, text }: LoggedDecision): boolean {
  if (targetType === 'photo') return thumbnailUrl === null;
  return (targetType === 'review' || targetType === 'reply') && text === null;
}

export function DecisionLog(): ReactElement {
  const { t } = useTranslation('moderation');
  const userId = useSessionUser()?.id;
  const query = usePagedQuery(MODERATION_SCREEN_ENDPOINTS.listDecisions);

  function renderDecision(decision: LoggedDecision): ReactElement {
    const { targetType, targetId, author, moderator } = decision;
    const action = ['reject', 'resolve'].includes(decision.action) ? 'restore' : 'reject';
    const isOwnRejection = decision.action === 'reject' && author?.id === userId;
    const isResolvedByAuthor =
      decision.action === 'resolve' && author && author.id === moderator?.id;
    const names = [
      author && t('log.author', { name: author.displayName }),
      isResolvedByAuthor
        ? t('log.resolvedByAuthor')
        : t('log.moderator', { name: moderator?.displayName ?? t('log.deletedAccount') }),
      isTargetDeleted(decision) && t('log.deletedTarget'),
    ];
    return (
      <DecisionCard decision={decision}>
        <Text variant="caption" color="textSecondary">
          {names.filter(Boolean).join(' · ')}
        </Text>
        {!isOwnRejection && isReversible(decision, query.data ?? []) && (
          <DecisionButton
            variant="secondary"
            label={t(`actions.${action}`)}
            decision={{ targetType, targetId, action }}
          />
        )}
      </DecisionCard>
    );
  }

  return (
    <PagedList
      query={query}
      renderItem={renderDecision}
      emptyState={
        <EmptyState icon="history" title={t('log.emptyTitle')} message={t('log.empty')} />
      }
    />
  );
}
