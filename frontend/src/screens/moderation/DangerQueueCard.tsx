import type { ModeratedDanger } from '@vadrouille/domain/dangers/moderated-danger';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DangerDetails } from '@/features/dangers/DangerDetails';
import { ResolveButton } from '@/features/dangers/ResolveButton';

import { DangerEditSheet } from './edits/DangerEditSheet';
import { QueueCard } from './QueueCard';

export function DangerQueueCard({ item }: { item: ModeratedDanger }): ReactElement {
  const { t } = useTranslation(['dangers', 'moderation', 'errors']);
  const checkReasons = item.checkReasons.map((reason) => t(`errors:checkReasons.${reason}`));
  return (
    <QueueCard
      targetType="danger"
      item={item}
      place={item.place}
      reasons={[t(`types.${item.type}`), ...checkReasons]}
      approveLabel={item.expiresAt === null ? null : t('moderation:actions.confirm')}
      renderEditSheet={(closeSheet) => <DangerEditSheet danger={item} onClose={closeSheet} />}
    >
      <DangerDetails danger={item} />
      <ResolveButton dangerId={item.id} />
    </QueueCard>
  );
}
