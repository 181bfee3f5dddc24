import type { Contribution } from '@vadrouille/domain/contributions/contribution';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { RejectionNotice } from '@/features/moderation/RejectionNotice';

/** Tells the author why `content` is hidden. Renders nothing for visible content. */
export function HiddenNotice({ content }: { content: Contribution }): ReactElement | null {
  const { t } = useTranslation(['votes', 'errors']);
  const { id, hiddenReason, checkReasons } = content;
  if (hiddenReason === null) return null;
  if (hiddenReason === 'moderator') {
    return (
      <RejectionNotice
        targetId={id}
        title={t('hidden.moderator')}
        defaultMessage={t('hidden.title')}
      />
    );
  }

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
